import type { ComponentProps, ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Card, ListRow } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import type { DialogName } from './OrderDialogHost';
import { customersActions } from './turn';

interface Props {
  order: BookingDetail;
  onOpen: (dialog: DialogName) => void;
}

type Offer = Pick<ComponentProps<typeof ListRow>, 'icon' | 'tone' | 'title'> & {
  dialog: DialogName;
  isOffered: boolean;
};

/** The changes that she may make or ask for. */
export function ChangeActions(props: Props): ReactElement {
  const t = useT();
  const { allowedActions, jobs } = props.order;
  const mayPropose = allowedActions.includes('proposeChange');
  const mayMove = allowedActions.includes('reschedule');
  const hasBegun = jobs.some(({ state }) => state !== 'planned');
  const offers: Offer[] = [
    {
      dialog: 'addMaterials',
      isOffered: mayPropose,
      icon: 'basket-plus-outline',
      title: t('orders.materials.action'),
    },
    {
      dialog: mayMove ? 'reschedule' : 'askForDate',
      isOffered: mayMove || (mayPropose && !hasBegun),
      icon: 'calendar-month-outline',
      title: t(mayMove ? 'orders.newDate.action' : 'orders.newDate.ask'),
    },
  ];
  return <Offers {...props} offers={offers} />;
}

/** Help, and the steps that end the order, which nothing should urge her to take. */
export function ClosingActions(props: Props): ReactElement {
  const t = useT();
  const { allowedActions } = props.order;
  const offers: Offer[] = [
    {
      dialog: 'support',
      isOffered: true,
      icon: 'lifebuoy',
      tone: 'trust',
      title: t('orders.support.contact'),
    },
    {
      dialog: 'complete',
      isOffered: allowedActions.includes('complete'),
      icon: 'check',
      title: t('orders.complete.action'),
    },
    {
      dialog: 'cancel',
      isOffered: allowedActions.includes('cancel'),
      icon: 'close-circle-outline',
      tone: 'error',
      title: t('orders.cancel.action'),
    },
  ];
  return <Offers {...props} offers={offers} />;
}

/** The screen's main action is not repeated. */
function Offers({ order, onOpen, offers }: Props & { offers: Offer[] }): ReactElement | null {
  const main = customersActions[order.nextStep]?.action;
  const shown = offers.filter(({ dialog, isOffered }) => isOffered && dialog !== main);
  if (shown.length === 0) return null;
  return (
    <Card list>
      {shown.map(({ dialog, icon, tone, title }) => (
        <ListRow
          key={dialog}
          icon={icon}
          tone={tone}
          title={title}
          onPress={() => onOpen(dialog)}
        />
      ))}
    </Card>
  );
}
