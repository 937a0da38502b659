import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const icons: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  trust: 'shield-check-outline',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Make it outlined where the screen's main action can still be taken. */
  action?: ButtonProps;
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  children,
  testID,
}: Props): ReactElement {
  const { soft, onSoft } = useTheme().tones[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      gap="md"
      padding="md"
      align="flex-start"
      testID={testID}
      style={[styles.notice, { backgroundColor: soft }]}
    >
      <Icon name={icon ?? icons[tone] ?? 'information-outline'} size={20} tone={tone} />
      <Stack gap="sm" grow>
        <Stack gap="xs">
          {title !== undefined && (
            <Text variant="subtitle" style={{ color: onSoft }}>
              {title}
            </Text>
          )}
          <Text variant="small" style={{ color: onSoft }}>
            {message}
          </Text>
        </Stack>
        {children}
        {action && <Button compact tone={tone} style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
