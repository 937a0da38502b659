import type { ReactElement } from 'react';

import { useHasLargeText } from '../../../components/theme';
import { Screen, Section } from '../../../components/ui';
import { useUser } from '../../../store/session/useSession';
import { useT } from '../../../utils/i18n';
import { NotificationsButton } from '../../shared/NotificationsButton';
import { ActiveOrders } from './ActiveOrders';
import { DraftCard } from './DraftCard';
import { Offers } from './Offers';
import { TradeGrid } from './TradeGrid';

export function HomeScreen(): ReactElement {
  const t = useT();
  const hasLargeText = useHasLargeText();
  // Two words greet her, and leave a long name to Profile.
  const name = useUser().name?.split(/\s+/, 2).join(' ') ?? '';
  return (
    <Screen
      title={t('home.greeting', { name })}
      subtitle={hasLargeText ? undefined : t('home.tagline')}
      actions={<NotificationsButton />}
    >
      <DraftCard />
      <ActiveOrders />
      <Offers />
      <Section title={t('home.trades')} description={t('home.ratesHint')}>
        <TradeGrid />
      </Section>
    </Screen>
  );
}
