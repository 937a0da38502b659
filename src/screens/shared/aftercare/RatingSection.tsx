import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Card, RatingStars, Section, Text } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

/** A rating that opened a problem shows there, with its comment. */
export function RatingSection({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  const { rating, ratingComment, problems } = booking;
  if (ratingComment === null || problems.some((problem) => problem.rating !== null)) return null;
  return (
    <Section title={t('aftercare.rating.title')}>
      <Card gap="sm">
        <RatingStars value={rating} />
        <Text selectable>{ratingComment}</Text>
      </Card>
    </Section>
  );
}
