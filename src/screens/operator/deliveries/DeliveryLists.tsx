import type { ReactElement } from 'react';

import type { ListedDelivery } from '#contract';

import { EmptyState, PagedList, ReceiptLine, Section, Stack } from '../../../components/ui';
import type { Query } from '../../../store/queries/useApi';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useOtherApps } from '../../shared/useOtherApps';
import type { OrdersDelivery } from './DeliveryControls';
import { stillToCome, stopsOf, type Span } from './lists';
import { driversSheet, shoppingLines, shoppingSheet } from './sheets';
import { StopCard } from './StopCard';

interface Props {
  span: Span;
  query: Pick<Query<ListedDelivery[]>, 'data' | 'error'> & { refetch: () => unknown };
}

export function StopList({
  span,
  query,
  onChangeDate,
}: Props & { onChangeDate: (delivery: OrdersDelivery) => void }): ReactElement {
  const t = useT();
  const { data = [] } = query;
  const count = stopsOf(stillToCome(data)).length;
  return (
    <PagedList
      testID="stops"
      search={span}
      query={{ ...query, data: query.data && stopsOf(data) }}
      header={
        data.length > 0 ? (
          <Heading
            title={count > 0 ? t('deliveries.stops', { count }) : t('deliveries.noStops')}
            shareLabel={t('deliveries.shareStops')}
            sheet={count > 0 ? () => driversSheet(span, data) : undefined}
          />
        ) : undefined
      }
      renderItem={({ item }) => <StopCard stop={item} onChangeDate={onChangeDate} />}
      empty={
        <EmptyState
          icon="truck-outline"
          title={t('deliveries.noStops')}
          message={t('deliveries.emptyHint')}
        />
      }
    />
  );
}

export function ShoppingList({ span, query }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { data = [] } = query;
  const lines = shoppingLines(data, format).map((line) => ({
    ...line,
    id: `${line.materialId} ${line.unit}`,
  }));
  const isAnyOverdue = data.some(({ state }) => state === 'overdue');
  return (
    <PagedList
      divided
      testID="shopping"
      search={span}
      query={{ ...query, data: query.data && lines }}
      header={
        lines.length > 0 ? (
          <Heading
            title={t('deliveries.items', { count: lines.length })}
            description={isAnyOverdue ? t('deliveries.includesOverdue') : undefined}
            shareLabel={t('deliveries.shareShopping')}
            sheet={() => shoppingSheet(span, data)}
          />
        ) : undefined
      }
      renderItem={({ item }) => (
        <Stack padding="lg" testID="to-buy">
          <ReceiptLine label={format.name(item)} value={format.amount(item.quantity, item.unit)} />
        </Stack>
      )}
      empty={
        <EmptyState
          icon="basket-outline"
          title={t('deliveries.noShopping')}
          message={t('deliveries.emptyHint')}
        />
      }
    />
  );
}

interface HeadingProps {
  title: string;
  description?: string;
  shareLabel: string;
  sheet?: () => string;
}

function Heading({ shareLabel, sheet, ...words }: HeadingProps): ReactElement {
  const t = useT();
  const apps = useOtherApps();
  return (
    <Section
      {...words}
      action={
        sheet && {
          icon: 'share-variant-outline',
          label: t('deliveries.share'),
          accessibilityLabel: shareLabel,
          onPress: () => apps.share(sheet(), t('deliveries.copied')),
        }
      }
    >
      {null}
    </Section>
  );
}
