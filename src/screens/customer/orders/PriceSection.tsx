import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { PriceLines } from '../../../components/booking/PriceLines';
import { Card, Notice, Section } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { DocumentButton } from '../../shared/DocumentButton';

export function PriceSection({ order }: { order: BookingDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { premiumPackage } = order;
  return (
    <Section title={t('orders.price')}>
      <Card>
        <PriceLines job={order} totalIdr={order.totalIdr} />
      </Card>
      {premiumPackage && (
        <Notice
          tone="premium"
          icon="crown-outline"
          title={format.name(premiumPackage)}
          message={format.text(premiumPackage.description, premiumPackage.descriptionEn)}
        />
      )}
      <DocumentButton booking={order} />
    </Section>
  );
}
