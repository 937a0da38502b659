import type { ReactElement, ReactNode } from 'react';

import type { Plan } from '#contract';

import { useFormat } from '../../utils/format';
import { useLanguage, useT } from '../../utils/i18n';
import { JobList } from '../booking/JobList';
import { PriceLines } from '../booking/PriceLines';
import { Button, Dialog, Section, Stack, Text } from '../ui';
import { durationInWords, workInWords } from './planWords';

interface Props {
  plan: Plan;
  children: ReactNode;
  onDismiss: () => void;
}

/** A dialog, since a renovation's jobs and materials would bury the chat around them. */
export function PlanDetails({ plan, children, onDismiss }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { room, byJob } = workInWords(plan, useLanguage());
  return (
    <Dialog
      visible
      title={format.title(plan)}
      onDismiss={onDismiss}
      footer={<Button variant="tonal" label={t('common.done')} onPress={onDismiss} />}
    >
      <Stack testID="plan-details">
        <Stack gap="none">
          {room !== null && <Text variant="subtitle">{room}</Text>}
          <Text variant="small" quiet tabular>
            {durationInWords(plan.jobs, t)}
          </Text>
        </Stack>
        {plan.notes !== '' && <Text selectable>{plan.notes}</Text>}
        {children}
        <Section title={t('plan.jobs.title')}>
          <JobList jobs={plan.jobs}>
            {(_, index) => {
              const lines = byJob[index]?.join('\n');
              return lines ? (
                <Text variant="small" tabular>
                  {lines}
                </Text>
              ) : null;
            }}
          </JobList>
        </Section>
        <Section
          title={t('plan.card.costs')}
          description={t('plan.card.pricedOn', { date: format.dateTime(plan.createdAt) })}
        >
          <PriceLines job={plan} totalIdr={plan.estimateIdr} totalLabel={t('plan.total')} />
        </Section>
      </Stack>
    </Dialog>
  );
}
