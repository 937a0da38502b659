import { useRef, type ReactElement } from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { ChoiceProps } from './choice';

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const strip = useRef<ScrollViewInstance>(null);
  const { width } = useWindowDimensions();

  // A link or a saved draft can choose a chip that lies beyond the screen's edge.
  function bringIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const beyond = layout.x + layout.width + 2 * spacing.xxl - width;
    if (beyond > 0) strip.current?.scrollTo({ x: beyond, animated: false });
  }

  return (
    <ChipRow ref={strip} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={(event) => option.value === value && bringIntoView(event)}
        >
          <Chip
            label={option.label}
            icon={option.icon}
            count={option.count}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
