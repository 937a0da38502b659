import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnWidth, fullRadius, makeStyles, spacing, touchTarget } from '../components/theme';
import { Icon, Logo, Text, Touchable } from '../components/ui';
import { useT } from '../utils/i18n';
import { useHasRail, type TabItem } from './tabs';

interface Props {
  tabs: TabItem[];
  current: string | undefined;
  onPress: (name: TabItem['name']) => void;
}

/** Unlike the stock bar it makes room for larger labels, and it turns into a Material rail. */
export function TabBar({ tabs, current, onPress }: Props): ReactElement {
  const t = useT();
  const insets = useSafeAreaInsets();
  const isRail = useHasRail();
  const styles = useStyles();
  const frame = isRail
    ? [styles.rail, { paddingTop: insets.top + spacing.lg, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View role="navigation" style={frame}>
      {isRail && <Logo size={40} />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {tabs.map(({ name, icon, Count }) => {
          const title = t(`navigation.${name}`);
          const isCurrent = name === current;
          const tone = isCurrent ? 'primary' : 'neutral';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={title}
              aria-selected={isCurrent}
              onPress={() => onPress(name)}
              style={[styles.tab, !isRail && styles.share]}
            >
              <View style={[styles.indicator, isCurrent && styles.current]}>
                <Icon name={icon} tone={tone} />
                {Count && (
                  <View style={styles.badge}>
                    <Count />
                  </View>
                )}
              </View>
              <Text variant="confined" tone={tone} bold={isCurrent} align="center">
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ surface, hairline, tones }) => ({
  bar: { borderTopWidth: 1, borderColor: hairline, backgroundColor: surface },
  barTabs: { flexDirection: 'row', width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
  rail: {
    alignItems: 'center',
    gap: spacing.xl,
    borderRightWidth: 1,
    borderColor: hairline,
    backgroundColor: surface,
  },
  railTabs: { minWidth: 88, gap: spacing.sm },
  tab: {
    minHeight: touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  share: { flex: 1 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: fullRadius,
  },
  current: { backgroundColor: tones.primary.soft },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.xxl },
}));
