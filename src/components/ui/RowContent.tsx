import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useHasLargeText, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The icon's tone. `error` colours the title too. */
  tone?: Tone;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

/** The icon and words that list, switch and choice rows share. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  children,
}: RowContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} size={40} />}
      <Stack gap="none" grow>
        <Text variant="subtitle" tone={tone === 'error' ? tone : undefined}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" quiet>
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.6 },
});
