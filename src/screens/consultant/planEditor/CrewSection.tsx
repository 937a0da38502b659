import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { limits, type Trade } from '#contract';

import { TradeField } from '../../../components/booking/TradeField';
import { Notice, Row, Section, Stepper, Text } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { BackToEstimate } from './BackToEstimate';
import type { SectionProps } from './sectionProps';

interface Props extends SectionProps {
  trades: readonly Trade[];
}

export function CrewSection({ draft, figures, edit, onValidChange, trades }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { trade, days, estimatedDays, estimate } = figures;
  const tooLong = figures.excesses.find((excess) => excess.kind === 'days');
  const workersNeeded = tooLong?.workersNeeded;
  const isTradeMissing = !trade && (draft.workItems.length > 0 || draft.tradeId !== null);

  return (
    <Section title={t('plan.crew.title')}>
      <TradeField
        trades={trades}
        value={trade}
        error={isTradeMissing ? t('plan.crew.tradeMissing') : undefined}
        onChange={({ id }) => edit(() => ({ tradeId: id }))}
      />
      <Row wrap align="flex-start">
        <View style={styles.stepper}>
          <Stepper
            label={t('plan.crew.workers')}
            max={limits.workers}
            value={draft.workerCount}
            onChange={(workerCount) => edit(() => ({ workerCount }))}
            onValidChange={(valid) => onValidChange(valid, 'workerCount')}
          />
        </View>
        <View style={styles.stepper}>
          <Stepper
            label={t('plan.crew.days')}
            max={limits.days}
            value={days}
            onChange={(next) => edit(() => ({ days: next === estimatedDays ? null : next }))}
            onValidChange={(valid) => onValidChange(valid, 'days')}
          />
        </View>
      </Row>
      {estimatedDays === days && (
        <Text variant="small" quiet tabular>
          {t('plan.crew.working', {
            personDays: format.decimal(estimate.personDays, 1),
            workers: t('common.workers', { count: draft.workerCount }),
            days: t('common.days', { count: days }),
          })}
        </Text>
      )}
      {estimatedDays !== undefined && estimatedDays !== days && (
        <BackToEstimate
          label={t('plan.crew.days')}
          estimate={t('common.days', { count: estimatedDays })}
          onPress={() => edit(() => ({ days: null }))}
        />
      )}
      {tooLong && (
        <Notice
          tone="warning"
          message={[
            t('plan.excess.days', { days: format.quantity(days), limit: limits.days }),
            workersNeeded
              ? t('plan.excess.moreWorkers', { workers: workersNeeded })
              : t('plan.excess.split', { limit: limits.workers }),
          ].join(' ')}
          action={
            workersNeeded
              ? {
                  label: t('plan.excess.useWorkers', { workers: workersNeeded }),
                  onPress: () => edit(() => ({ workerCount: workersNeeded })),
                }
              : undefined
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ stepper: { flexGrow: 1 } });
