import { useState, type ReactElement } from 'react';

import { measurementsInWords, type BookingDetail } from '#contract';

import { PhotoRow } from '../../../components/booking/PhotoRow';
import { Card, Section, Stack, Text } from '../../../components/ui';
import { useLanguage, useT } from '../../../utils/i18n';

/** What came with the plan that she booked. The size of each piece of work is folded away. */
export function PlanSection({
  order: { fromPlan },
}: {
  order: BookingDetail;
}): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const [showsSizes, setShowsSizes] = useState(false);
  if (!fromPlan) return null;

  const { notes, photoUrls, measurements } = fromPlan;
  const words = measurements && measurementsInWords(measurements, language);
  const sizes = words?.jobs.flatMap(({ lines }) => lines) ?? [];
  const hasMore = Boolean(words?.room) || notes !== '' || photoUrls.length > 0;
  if (!hasMore && sizes.length === 0) return null;

  const toggle = {
    label: t(showsSizes ? 'orders.plan.hideSizes' : 'orders.plan.showSizes'),
    onPress: () => setShowsSizes(!showsSizes),
  };
  return (
    <Section
      title={t('orders.plan.title')}
      action={hasMore && sizes.length > 0 ? toggle : undefined}
    >
      <Card testID="from-plan">
        {words?.room ? <Text variant="subtitle">{words.room}</Text> : null}
        {(showsSizes || !hasMore) && (
          <Stack gap="xs">
            {sizes.map((size, index) => (
              <Text key={index} variant="small">
                {size}
              </Text>
            ))}
          </Stack>
        )}
        {notes !== '' && <Text selectable>{notes}</Text>}
        <PhotoRow urls={photoUrls} />
      </Card>
    </Section>
  );
}
