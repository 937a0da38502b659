import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, useIsWide } from '../theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { Row } from './Row';

/** Scrolls to the screen's edges on a phone, and wraps at a desk, where a mouse cannot swipe. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const isWide = useIsWide();
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={isWide}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (isWide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
