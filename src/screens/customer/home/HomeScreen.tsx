import type { ReactElement } from 'react';

import { Screen, Section } from '../../../components/ui';
import { useUser } from '../../../store/session/useSession';
import { useT } from '../../../utils/i18n';
import { NotificationsButton } from '../../shared/NotificationsButton';
import { ActiveOrders } from './ActiveOrders';
import { ConsultationBanner, PremiumBanner } from './Banners';
import { DraftCard } from './DraftCard';
import { TradeGrid } from './TradeGrid';

export function HomeScreen(): ReactElement {
  const t = useT();
  const { name } = useUser();
  return (
    <Screen
      title={t('home.greeting', { name: name ?? '' })}
      subtitle={t('home.tagline')}
      actions={<NotificationsButton />}
    >
      <DraftCard />
      <ActiveOrders />
      <Section title={t('home.trades')} description={t('home.ratesHint')}>
        <TradeGrid />
      </Section>
      <ConsultationBanner />
      <PremiumBanner />
    </Screen>
  );
}
