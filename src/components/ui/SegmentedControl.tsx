import type { ReactElement } from 'react';
import { makeStyles, radius, spacing, touchTarget } from '../theme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four short options, all in view. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" wrap style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        const tone = checked ? 'primary' : 'neutral';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <Text variant="label" align="center" tone={tone}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ surface, tones }) => ({
  track: {
    flexShrink: 1,
    maxWidth: '100%',
    borderRadius: radius,
    backgroundColor: tones.neutral.soft,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTarget,
    minWidth: touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  checked: { borderColor: tones.primary.main, backgroundColor: surface },
}));
