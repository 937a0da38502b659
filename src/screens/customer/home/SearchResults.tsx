import { memo, useMemo, type ReactElement } from 'react';

import { tradeTone } from '../../../components/booking/tradeTone';
import { CommonJobRow } from '../../../components/commonJobs/CommonJobRow';
import { Card, ListRow, QueryState, Section } from '../../../components/ui';
import { useTrades } from '../../../store/queries/catalogue';
import { useCommonJobs } from '../../../store/queries/commonJobs';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { problemSearch } from '../../../utils/problemSearch';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { ConsultationOffer } from './Offers';
import { usePickCommonJob } from './usePickCommonJob';
import { usePickTrade } from './usePickTrade';

// A letter or two match nearly everything, and drawing it all would hold up the next letter.
const mostShown = 5;

function SearchResultsView({ words }: { words: string }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const jobsQuery = useCommonJobs();
  const tradesQuery = useTrades();
  const commonJob = usePickCommonJob();
  const trade = usePickTrade();
  const search = useMemo(
    () => problemSearch({ commonJobs: jobsQuery.data ?? [], trades: tradesQuery.data ?? [] }),
    [jobsQuery.data, tradesQuery.data],
  );
  const { commonJobs, trades } = search(words);
  const consult = (): void => navigation.navigate('NewConsultation', { topic: words });

  if (commonJobs.length + trades.length === 0) {
    return (
      <QueryState<unknown> query={tradesQuery.data ? jobsQuery : tradesQuery}>
        {() => (
          <ConsultationOffer
            title={t('home.search.noMatch')}
            message={t('home.search.noMatchHint', { words })}
            onPress={consult}
          />
        )}
      </QueryState>
    );
  }
  return (
    <>
      {commonJobs.length > 0 && (
        <Section title={t('home.commonJobs.title')} description={t('home.commonJobs.hint')}>
          <Card list>
            {commonJobs.slice(0, mostShown).map((job) => (
              <CommonJobRow key={job.id} job={job} onPress={() => commonJob.start(job)} />
            ))}
          </Card>
        </Section>
      )}
      {trades.length > 0 && (
        <Section title={t('home.search.trades')}>
          <Card list>
            {trades.slice(0, mostShown).map((found) => (
              <ListRow
                key={found.id}
                icon={found.icon}
                tone={tradeTone[found.icon]}
                title={format.name(found)}
                subtitle={t('draft.dayRate', { rate: format.rupiah(found.dayRateIdr) })}
                onPress={() => trade.start(found)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Card list>
        <ListRow
          icon="forum-outline"
          tone="trust"
          title={t('home.search.other')}
          subtitle={t('home.search.otherHint')}
          onPress={consult}
        />
      </Card>
      {commonJob.question}
      {trade.question}
    </>
  );
}

export const SearchResults = memo(SearchResultsView);
