import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const marks = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface Props extends RowContentProps {
  kind?: keyof typeof marks;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** A radio button or checkbox as wide as its row. */
export function ChoiceRow({
  kind = 'radio',
  checked,
  onPress,
  disabled,
  ...content
}: Props): ReactElement {
  return (
    <Touchable
      role={kind}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[rowStyles.row, disabled && rowStyles.disabled]}
    >
      <RowContent {...content} />
      <Icon name={marks[kind][checked ? 'on' : 'off']} tone={checked ? 'primary' : 'neutral'} />
    </Touchable>
  );
}
