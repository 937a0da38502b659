import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../../components/theme';
import { Text } from '../../../components/ui';
import { Cell } from './Cell';
import { useGrid, useGridStyles } from './grid';

interface GridRowProps {
  title: string;
  detail: string;
  onPress: () => void;
  action?: ReactNode;
  children: ReactNode;
  testID: string;
}

export function GridRow({
  title,
  detail,
  onPress,
  action,
  children,
  testID,
}: GridRowProps): ReactElement {
  const grid = useGridStyles();
  const isOneDay = useGrid().columns.length === 1;
  const isStacked = useHasLargeText() && isOneDay;
  return (
    <View testID={testID} style={[grid.row, isStacked && grid.stacked]}>
      <View style={[grid.who, isOneDay && grid.whoBesideOneDay, isStacked && grid.whoAbove]}>
        <Cell onPress={onPress} style={grid.name}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" quiet numberOfLines={1}>
            {detail}
          </Text>
        </Cell>
        {action}
      </View>
      <View style={isStacked ? grid.daysBelow : grid.days}>
        <Backdrop />
        {children}
      </View>
    </View>
  );
}

/** The lines between days, and the shade of those on which the firm does not work. */
const Backdrop = memo(function Backdrop(): ReactElement {
  const grid = useGridStyles();
  return (
    <View style={styles.backdrop}>
      {useGrid().columns.map(({ index, closedFor }) => (
        <View key={index} style={[grid.day, closedFor !== undefined && grid.closed]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
});
