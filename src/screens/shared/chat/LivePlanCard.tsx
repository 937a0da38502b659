import type { ComponentType, ReactElement } from 'react';

import type { Plan } from '#contract';

import { PlanCard } from '../../../components/chat/PlanCard';
import { Button } from '../../../components/ui';
import { useLivePlan } from '../../../store/plans/usePlans';
import { useUser } from '../../../store/session/useSession';
import { useFormat } from '../../../utils/format';
import { useLanguage, useT } from '../../../utils/i18n';
import { DocumentButton } from '../DocumentButton';
import { useAppNavigation } from '../useAppNavigation';
import { useOtherApps } from '../useOtherApps';
import { planText } from './planText';

/** The role's own buttons on a plan card. A customer's show only while she can book the plan. */
export type PlanAction = ComponentType<{ plan: Plan }>;

interface Props {
  sent: Plan;
  isMine: boolean;
  PlanAction: PlanAction;
  onShowPlan: (id: string) => void;
}

export function LivePlanCard({ sent, isMine, PlanAction, onShowPlan }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const apps = useOtherApps();
  const navigation = useAppNavigation();
  const isCustomer = useUser().role === 'customer';
  const plan = useLivePlan(sent);
  const { replacedById, bookingId, isWithdrawn, onOrder } = plan;

  function action(): ReactElement | null {
    if (replacedById) {
      return (
        <Button
          variant="outlined"
          icon="arrow-down"
          label={t('plan.card.toNewer')}
          onPress={() => onShowPlan(replacedById)}
        />
      );
    }
    if (isCustomer && bookingId) {
      const isAsked = onOrder === 'proposed';
      return (
        <Button
          variant={isAsked ? undefined : 'outlined'}
          label={t(isAsked ? 'plan.card.toChange' : 'plan.card.toOrder')}
          onPress={() => navigation.navigate('Order', { id: bookingId })}
        />
      );
    }
    return isCustomer && isWithdrawn ? null : <PlanAction plan={plan} />;
  }

  return (
    <PlanCard
      plan={plan}
      isMine={isMine}
      document={<DocumentButton plan={plan} />}
      onShare={() => apps.share(planText(plan, t, format, language), t('plan.card.copied'))}
    >
      {action()}
    </PlanCard>
  );
}
