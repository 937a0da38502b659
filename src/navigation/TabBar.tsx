import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { columnWidth, fullRadius, makeStyles, spacing, touchTarget } from '../components/theme';
import { Badge, Icon, Logo, Text, Touchable, type IconName } from '../components/ui';

interface Props extends BottomTabBarProps {
  icons: Record<string, IconName>;
  isRail: boolean;
}

/** Unlike the stock bar it makes room for larger labels, and it turns into a Material rail. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  isRail,
}: Props): ReactElement {
  const styles = useStyles();
  const frame = isRail
    ? [styles.rail, { paddingTop: insets.top + spacing.lg, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View role="navigation" style={frame}>
      {isRail && <Logo size={40} />}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const { title, tabBarBadge } = descriptors[key]?.options ?? {};
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'primary' : 'neutral';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={title}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(name, params)}
              style={[styles.tab, !isRail && styles.share]}
            >
              <View style={[styles.indicator, isCurrent && styles.current]}>
                <Icon name={icons[name] ?? 'circle-outline'} tone={tone} />
                {tabBarBadge ? (
                  <View style={styles.badge}>
                    <Badge count={Number(tabBarBadge)} />
                  </View>
                ) : null}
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
