import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBackButton } from '../../../components/platform/useBackButton';
import { useHasLargeText } from '../../../components/theme';
import { Screen, SearchField, Section, Stack } from '../../../components/ui';
import { useUser } from '../../../store/session/useSession';
import { useT } from '../../../utils/i18n';
import { NotificationsButton } from '../../shared/NotificationsButton';
import { OrderAgainCard } from '../again/OrderAgainCard';
import { BookJobAhead } from '../book/FetchAhead';
import { ActiveOrders } from './ActiveOrders';
import { Assurances } from './Assurances';
import { CommonJobs } from './CommonJobs';
import { DraftCard } from './DraftCard';
import { FreePlanOffer, PremiumBanner } from './Offers';
import { SearchResults } from './SearchResults';
import { TradeGrid } from './TradeGrid';
import { useTypedProblem } from './useTypedProblem';

export function HomeScreen(): ReactElement {
  const t = useT();
  const hasLargeText = useHasLargeText();
  // Two words greet her, and leave a long name to Profile.
  const name = useUser().name?.split(/\s+/, 2).join(' ') ?? '';
  const [typed, setTyped] = useTypedProblem();
  // A letter shows at once, and its results follow.
  const words = useDeferredValue(typed.trim());
  return (
    <Screen
      title={t('home.greeting', { name })}
      subtitle={hasLargeText ? undefined : t('home.tagline')}
      actions={<NotificationsButton />}
      header={<SearchField label={t('home.search.label')} value={typed} onChangeText={setTyped} />}
      resetKey={words}
    >
      {typed !== '' && <ClearOnBack onClear={() => setTyped('')} />}
      {words !== '' && <SearchResults words={words} />}
      {/* Hidden rather than removed, so that clearing the search need not draw it all again. */}
      <Stack gap="lg" style={words !== '' && styles.hidden}>
        <Overview />
      </Stack>
    </Screen>
  );
}

/** Android's back button leaves the search before it leaves the app. */
function ClearOnBack({ onClear }: { onClear: () => void }): ReactElement | null {
  return useIsFocused() ? <BackButton onBack={onClear} /> : null;
}

function BackButton({ onBack }: { onBack: () => void }): null {
  useBackButton(onBack);
  return null;
}

function OverviewView(): ReactElement {
  const t = useT();
  return (
    <>
      <BookJobAhead />
      <DraftCard />
      <ActiveOrders />
      <OrderAgainCard />
      <CommonJobs />
      <FreePlanOffer />
      <Section title={t('home.trades')} description={t('home.ratesHint')}>
        <TradeGrid />
      </Section>
      <PremiumBanner />
      <Assurances />
    </>
  );
}

const Overview = memo(OverviewView);

const styles = StyleSheet.create({ hidden: { display: 'none' } });
