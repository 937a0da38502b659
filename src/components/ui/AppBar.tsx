import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../utils/i18n';
import { spacing, useHasLargeText } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  /** As few lines as will do, where the screen needs its height. */
  terse?: boolean;
}

export function AppBar({ title, subtitle, onBack, actions, terse }: AppBarProps): ReactElement {
  const t = useT();
  const hasLargeText = useHasLargeText();
  return (
    <Row
      gap="xs"
      style={[styles.bar, onBack && styles.withBack, Boolean(actions) && styles.withActions]}
    >
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <Stack gap="none" grow>
        <Text
          variant={onBack ? 'title' : 'headline'}
          role="heading"
          aria-level={1}
          numberOfLines={terse ? 1 : 3}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" quiet numberOfLines={terse && !hasLargeText ? 1 : 2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  withActions: { paddingRight: spacing.xs },
  withBack: { paddingLeft: spacing.xs, paddingTop: spacing.md },
});
