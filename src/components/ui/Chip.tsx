import type { ReactElement } from 'react';
import { makeStyles, radius, spacing, touchTarget } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, the chip is one of a set of choices; left out, it is a plain button. */
  selected?: boolean;
  count?: number | string;
  icon?: IconName;
}

export function Chip({ label, onPress, selected, count, icon }: Props): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'primary' : undefined;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={count === undefined ? label : `${label} ${count}`}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" quiet tone={tone} tabular>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ surface, outline, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: surface,
  },
  selected: { borderColor: tones.primary.main, backgroundColor: tones.primary.soft },
}));
