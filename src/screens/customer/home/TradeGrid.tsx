import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trade } from '#contract';

import { tradeTone } from '../../../components/booking/tradeTone';
import { radius, spacing } from '../../../components/theme';
import {
  Card,
  EmptyState,
  IconTile,
  QueryState,
  Skeleton,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { useTrades } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useColumns } from './useColumns';
import { usePickTrade } from './usePickTrade';

const narrowestTile = 80;

export function TradeGrid(): ReactElement {
  const t = useT();
  const trades = useTrades();
  const { start, question } = usePickTrade();
  const columns = useColumns(narrowestTile);

  return (
    <QueryState query={trades} skeleton={<Skeleton tiles={columns} />}>
      {(offered) =>
        offered.length === 0 ? (
          <EmptyState
            icon="hammer-wrench"
            title={t('home.noTrades')}
            message={t('home.noTradesHint')}
          />
        ) : (
          <Card gap="none" style={styles.grid}>
            {offered.map((trade) => (
              <View key={trade.id} style={{ width: `${100 / columns}%` }}>
                <TradeTile trade={trade} onPress={() => start(trade)} />
              </View>
            ))}
            {question}
          </Card>
        )
      }
    </QueryState>
  );
}

function TradeTile({ trade, onPress }: { trade: Trade; onPress: () => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const name = format.name(trade);
  const rate = format.rupiah(trade.dayRateIdr);
  return (
    <Touchable
      aria-label={`${name}, ${t('draft.dayRate', { rate })}`}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon={trade.icon} tone={tradeTone[trade.icon]} size={52} />
      <Stack style={styles.name}>
        <Text variant="caption" bold align="center">
          {name}
        </Text>
      </Stack>
      <Text variant="caption" quiet align="center">
        {rate}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius,
  },
  // It takes the spare height, so that a row's rates line up.
  name: {
    flexGrow: 1,
    alignSelf: 'stretch',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
