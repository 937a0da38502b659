import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { limits, type Trade } from '#contract';

import { Notice, Row, Section, SelectField, Stepper, Text } from '../../../components/ui';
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
  const isTradeMissing = !trade && (draft.jobs.length > 0 || draft.tradeId !== null);

  return (
    <Section title={t('plan.crew.title')}>
      <SelectField
        label={t('plan.crew.trade')}
        options={trades.map((one) => ({
          value: one.id,
          label: format.name(one),
          icon: one.icon,
          description: t('plan.crew.dayRate', { price: format.rupiah(one.dayRateIdr) }),
        }))}
        value={trade?.id}
        error={isTradeMissing ? t('plan.crew.tradeMissing') : undefined}
        onChange={(tradeId) => edit(() => ({ tradeId }))}
      />
      <Row wrap align="flex-start">
        <View style={styles.stepper}>
          <Stepper
            label={t('plan.crew.workers')}
            max={limits.workers}
            value={draft.workerCount}
            onChange={(workerCount) => edit(() => ({ workerCount }))}
            onValidChange={onValidChange}
          />
        </View>
        <View style={styles.stepper}>
          <Stepper
            label={t('plan.crew.days')}
            max={limits.days}
            value={days}
            onChange={(next) => edit(() => ({ days: next === estimatedDays ? null : next }))}
            onValidChange={onValidChange}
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
