import type { ReactElement } from 'react';

import type { ChangeEffect } from '#contract';

import { ChangeSummary } from '../../../../components/booking/ChangeSummary';
import { Card, ErrorNotice, Spinner } from '../../../../components/ui';
import type { Query } from '../../../../store/queries/useApi';

/** What the form would do, as the server has worked it out. */
export function ChangePreview({ query }: { query: Query<ChangeEffect> }): ReactElement | null {
  if (query.error) return <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
  if (!query.data) return query.isFetching ? <Spinner /> : null;
  return (
    <Card>
      <ChangeSummary effect={query.data} />
    </Card>
  );
}
