import { useState, type ReactElement } from 'react';

import type { TimeOff } from '#contract';

import { Card, ListRow, QueryState, Section, Spinner, Text } from '../../../components/ui';
import { useTimeOff } from '../../../store/queries/schedule';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { EndTimeOffDialog } from './EndTimeOffDialog';
import { TimeOffDialog, type TimeOffProps } from './TimeOffDialog';
import { useFirstDayLeft } from './useFirstDayLeft';

/** For a worker's page: his time off that is not yet over, to add to or end. */
export function TimeOffSection({ worker }: Pick<TimeOffProps, 'worker'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const spells = useTimeOff(worker.id);
  const firstDayLeft = useFirstDayLeft();
  const [adding, setAdding] = useState<TimeOff | null>(null);
  const [ending, setEnding] = useState<TimeOff | null>(null);

  function add(): void {
    const day = firstDayLeft();
    setAdding({ from: day, to: day });
  }

  return (
    <Section
      title={t('schedule.timeOff.title')}
      action={{ label: t('schedule.timeOff.add'), onPress: add }}
    >
      <QueryState query={spells} skeleton={<Spinner />}>
        {({ timeOff }) =>
          timeOff.length === 0 ? (
            <Text quiet>{t('schedule.timeOff.none')}</Text>
          ) : (
            <Card list testID="time-off">
              {timeOff.map((spell) => (
                <ListRow
                  key={spell.from}
                  icon="calendar-remove-outline"
                  title={format.dateRange(spell.from, spell.to)}
                  onPress={() => setEnding(spell)}
                />
              ))}
            </Card>
          )
        }
      </QueryState>
      {adding && <TimeOffDialog worker={worker} dates={adding} onClose={() => setAdding(null)} />}
      {ending && (
        <EndTimeOffDialog worker={worker} dates={ending} onClose={() => setEnding(null)} />
      )}
    </Section>
  );
}
