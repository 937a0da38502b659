import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { limits } from '#contract';

import { TradeField } from '../../../components/booking/TradeField';
import { spacing, useTextScale } from '../../../components/theme';
import { Button, ErrorNotice, ReceiptLine, Row, Stack, Stepper } from '../../../components/ui';
import { priceOf } from '../../../store/draft/draft';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useTrades } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

interface Props {
  tradeError?: string;
  onValidChange: (valid: boolean, field: string) => void;
}

/** Which trade, how many workers and for how long. */
export function CrewFields({ tradeError, onValidChange }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const trades = useTrades();
  const trade = useDraft((current) => current.trade);
  const workerCount = useDraft((current) => current.workerCount);
  const days = useDraft((current) => current.days);
  const laborIdr = useDraft((current) => priceOf(current).laborIdr);
  const count = { flexGrow: 1, flexBasis: 148 * useTextScale() };
  const offered = trades.data ?? (trade ? [trade] : []);

  return (
    <Stack>
      {!trades.data && <ErrorNotice error={trades.error} onRetry={() => void trades.refetch()} />}
      <TradeField trades={offered} value={trade} error={tradeError} onChange={draft.chooseTrade} />
      <Stack gap="sm">
        <Row wrap gap="md" align="flex-start">
          <Stack style={count}>
            <Stepper
              label={t('draft.workers')}
              max={limits.workers}
              value={workerCount}
              onChange={(value) => draft.update({ workerCount: value })}
              onValidChange={(valid) => onValidChange(valid, 'workerCount')}
            />
          </Stack>
          <Stack style={count}>
            <Stepper
              label={t('draft.days')}
              max={limits.days}
              value={days}
              onChange={(value) => draft.update({ days: value })}
              onValidChange={(valid) => onValidChange(valid, 'days')}
            />
          </Stack>
        </Row>
        {trade && (
          <ReceiptLine
            label={t('booking.price.labour')}
            value={format.rupiah(laborIdr)}
            testID="labour"
          />
        )}
        <Button
          compact
          variant="text"
          tone="trust"
          icon="forum-outline"
          label={t('draft.notSure')}
          onPress={() => navigation.navigate('NewConsultation', { fromDraft: true })}
          style={styles.help}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  help: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
