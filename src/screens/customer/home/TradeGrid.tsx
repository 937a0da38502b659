import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Trade } from '#contract';

import { tradeTone } from '../../../components/booking/tradeTone';
import { columnWidth, radius, spacing, useTextScale } from '../../../components/theme';
import {
  Card,
  Dialog,
  EmptyState,
  IconTile,
  ListRow,
  QueryState,
  Skeleton,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { hasDetails } from '../../../store/draft/draft';
import { canAddJob } from '../../../store/draft/draftJobs';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useTrades } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

const narrowestTile = 80;
const mostColumns = 5;

export function TradeGrid(): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const trades = useTrades();
  const [askingAbout, setAskingAbout] = useState<Trade>();
  const hasOneJob = useDraft(({ jobs }) => jobs.length === 1);
  const hasRoom = useDraft(canAddJob);
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const room = Math.min(width, columnWidth) - 2 * spacing.lg;
  const columns = Math.min(mostColumns, Math.floor(room / (narrowestTile * textScale)) || 1);

  function open(): void {
    setAskingAbout(undefined);
    navigation.navigate('BookJob', { details: true });
  }

  function book(trade: Trade): void {
    const [first] = draft.state.getState().jobs;
    if (first) draft.changeJob(first.key, { trade });
    open();
  }

  function add(trade: Trade): void {
    draft.addJob(trade);
    open();
  }

  function bookAfresh(trade: Trade): void {
    draft.clear();
    book(trade);
  }

  function pick(trade: Trade): void {
    const current = draft.state.getState();
    const chosen = current.jobs.flatMap((job) => job.trade?.id ?? []);
    if (chosen.includes(trade.id)) open();
    else if (chosen.length > 0 && hasDetails(current)) setAskingAbout(trade);
    else book(trade);
  }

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
                <TradeTile trade={trade} onPress={() => pick(trade)} />
              </View>
            ))}
            {askingAbout && (
              <Dialog
                flush
                visible
                title={t('home.draft.conflictTitle')}
                onDismiss={() => setAskingAbout(undefined)}
              >
                {hasRoom && (
                  <ListRow
                    icon="playlist-plus"
                    tone="primary"
                    title={t('draft.addTrade', { trade: format.name(askingAbout) })}
                    subtitle={t('draft.addTradeHint')}
                    onPress={() => add(askingAbout)}
                  />
                )}
                {hasOneJob && (
                  <ListRow
                    icon="swap-horizontal"
                    tone="primary"
                    title={t('home.draft.switchTo', { trade: format.name(askingAbout) })}
                    subtitle={t('home.draft.switchHint')}
                    onPress={() => book(askingAbout)}
                  />
                )}
                <ListRow
                  icon="plus"
                  tone="primary"
                  title={t('home.draft.startNew')}
                  subtitle={t('home.draft.startNewHint')}
                  onPress={() => bookAfresh(askingAbout)}
                />
              </Dialog>
            )}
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
