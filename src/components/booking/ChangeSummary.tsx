import type { ReactElement } from 'react';

import type { CalendarDate, ChangeEffect } from '#contract';

import { useFormat, type Format } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { ReceiptLine, Stack, Text } from '../ui';
import { changedJobName, fromTo } from './changeWords';

/** What a change would do, the same for both sides. For the inside of a card or a dialog. */
export function ChangeSummary({ effect }: { effect: ChangeEffect }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { before, differenceIdr, feeDifferenceIdr } = effect;
  const isMoved = effect.startDate !== before.startDate;
  // Where the whole order moves, its new start and end say so for every job.
  const jobs = isMoved ? effect.jobs.filter(hasOtherLabour) : effect.jobs;
  const hasLines = jobs.length + effect.materials.length > 0;

  function dateLine(name: 'startDate' | 'endDate'): ReactElement {
    const [was, is]: [CalendarDate, CalendarDate] = [before[name], effect[name]];
    return (
      <ReceiptLine
        label={t(`booking.change.${name}`)}
        value={format.date(is)}
        detail={
          was === is ? t('booking.change.same') : t('booking.change.was', { was: format.date(was) })
        }
        testID={`change-${name}`}
      />
    );
  }

  return (
    <Stack testID="change-summary">
      {!hasLines && !isMoved && <Text quiet>{t('booking.change.sameWork')}</Text>}
      {jobs.map((job) => (
        <JobLine key={(job.after ?? job.before)?.id} {...job} />
      ))}
      {effect.materials.map((line) => (
        <ReceiptLine
          key={line.materialId}
          label={format.name(line)}
          detail={fromTo(
            ...(line.quantityBefore > 0 ? [format.quantity(line.quantityBefore)] : []),
            format.amount(line.quantityAfter, line.unit),
          )}
          value={signed(line.differenceIdr, format)}
          testID="change-material"
        />
      ))}
      {feeDifferenceIdr !== 0 && (
        <ReceiptLine
          label={t('booking.price.fee')}
          value={signed(feeDifferenceIdr, format)}
          testID="change-fee"
        />
      )}
      <ReceiptLine
        total={hasLines}
        label={t(differenceIdr === 0 ? 'booking.price.total' : 'booking.change.newTotal')}
        value={format.rupiah(effect.totalIdr)}
        detail={
          differenceIdr === 0
            ? t('booking.change.same')
            : `${t('booking.change.was', { was: format.rupiah(before.totalIdr) })} (${signed(differenceIdr, format)})`
        }
        testID="change-total"
      />
      {isMoved && dateLine('startDate')}
      {dateLine('endDate')}
    </Stack>
  );
}

function JobLine({ before, after }: ChangeEffect['jobs'][number]): ReactElement {
  const t = useT();
  const format = useFormat();
  const sides = [before, after].filter((side) => side !== null);
  const labour = fromTo(...sides.map(format.labour));
  const days = fromTo(...sides.map((side) => format.dateRange(side.startDate, side.endDate)));
  return (
    <ReceiptLine
      label={changedJobName({ before, after }, t, format)}
      detail={`${labour}\n${days}`}
      value={signed((after?.laborIdr ?? 0) - (before?.laborIdr ?? 0), format)}
      testID="change-job"
    />
  );
}

function hasOtherLabour({ before, after }: ChangeEffect['jobs'][number]): boolean {
  return before?.days !== after?.days || before?.workerCount !== after?.workerCount;
}

function signed(amountIdr: number, format: Format): string {
  return amountIdr === 0 ? '' : `${amountIdr > 0 ? '+' : ''}${format.rupiah(amountIdr)}`;
}
