import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, touchTarget, useTheme, type Tone } from '../../../components/theme';
import { Icon, Text, type IconName } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { Cell } from './Cell';
import { useGrid } from './grid';
import type { Run } from './lines';

interface Props {
  run: Run<unknown>;
  /** Whose row it is in, for a screen reader. */
  owner: string;
  title: string;
  detail?: string;
  tone: Tone;
  icon?: IconName;
  /** Dashed: not settled yet. */
  isOpen?: boolean;
  onPress: () => void;
}

/** One thing that fills one day or several. */
export function Bar({
  run,
  owner,
  title,
  detail,
  tone,
  icon,
  isOpen,
  onPress,
}: Props): ReactElement {
  const format = useFormat();
  const { columns } = useGrid();
  const { tones, surface } = useTheme();
  const { main, soft } = tones[tone];
  const { first, last } = run;
  const look = isOpen
    ? [styles.open, { borderColor: main, backgroundColor: surface }]
    : { backgroundColor: soft };
  return (
    <View
      style={[
        styles.slot,
        { width: `${(100 * (last.index - first.index + 1)) / columns.length}%` },
      ]}
    >
      <Cell
        aria-label={[title, detail, owner, format.dateRange(first.day, last.day)]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        style={[styles.bar, look]}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <View style={styles.words}>
          <Text variant="label" tone={tone} numberOfLines={1}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" quiet numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
      </Cell>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { padding: spacing.xs },
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius,
  },
  open: { borderWidth: 1, borderStyle: 'dashed' },
  words: { flex: 1 },
});
