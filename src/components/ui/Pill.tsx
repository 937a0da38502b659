import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A status, told by words and an icon as well as colour. */
export function Pill({ label, icon, tone = 'neutral' }: Props): ReactElement {
  const { soft } = useTheme().tones[tone];
  return (
    // The outer row keeps the pill as narrow as its words in a stack, and centred in a row.
    <Row style={styles.holder}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: soft }]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="caption" bold tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  holder: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius,
  },
});
