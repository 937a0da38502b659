import { useContext, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CommonJobCard, CommonJobOutline } from '../../../components/commonJobs/CommonJobCard';
import { CommonJobRow } from '../../../components/commonJobs/CommonJobRow';
import { spacing } from '../../../components/theme';
import { Card, ErrorNotice, OfflineContext, Section } from '../../../components/ui';
import { useCommonJobs } from '../../../store/queries/commonJobs';
import { useT } from '../../../utils/i18n';
import { useColumns } from './useColumns';
import { usePickCommonJob } from './usePickCommonJob';

const narrowestCard = 96;

export function CommonJobs(): ReactElement | null {
  const t = useT();
  const { data: jobs, error, refetch } = useCommonJobs();
  const { start, question } = usePickCommonJob();
  const isOffline = useContext(OfflineContext);
  const [showsAll, setShowsAll] = useState(false);
  // The button answers at once, and the further drawings follow.
  const drawsAll = useDeferredValue(showsAll);
  const columns = useColumns(narrowestCard);
  // More would push the free plan and the trades out of sight.
  const few = Math.max(4, 2 * columns);
  const cell = { width: `${100 / columns}%` } as const;

  if (!jobs && (error || isOffline)) {
    return <ErrorNotice error={error} onRetry={() => void refetch()} />;
  }
  if (jobs?.length === 0) return null;

  const total = jobs?.length ?? 0;
  const shown = drawsAll ? jobs : jobs?.slice(0, few);
  const toggle = {
    label: showsAll ? t('home.commonJobs.fewer') : t('home.commonJobs.all', { total }),
    onPress: () => setShowsAll(!showsAll),
  };

  function list(): ReactElement {
    if (!shown) {
      return (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.grid}>
          {Array.from({ length: few }, (_, index) => (
            <View key={index} style={cell}>
              <CommonJobOutline />
            </View>
          ))}
        </View>
      );
    }
    return columns === 1 ? (
      <Card list>
        {shown.map((job) => (
          <CommonJobRow key={job.id} job={job} onPress={() => start(job)} />
        ))}
      </Card>
    ) : (
      <View style={styles.grid}>
        {shown.map((job) => (
          <View key={job.id} style={cell}>
            <CommonJobCard job={job} onPress={() => start(job)} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <Section
      title={t('home.commonJobs.title')}
      description={t('home.commonJobs.hint')}
      action={total > few ? toggle : undefined}
    >
      {list()}
      {question}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs, margin: -spacing.xs },
});
