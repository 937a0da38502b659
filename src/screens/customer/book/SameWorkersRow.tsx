import type { ReactElement } from 'react';

import { Card, SwitchRow } from '../../../components/ui';
import { earlierWorkersOf } from '../../../store/draft/draft';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useT } from '../../../utils/i18n';

/** On a repeated order, lets her ask for those who did the earlier one. */
export function SameWorkersRow(): ReactElement | null {
  const t = useT();
  const store = useDraftStore();
  const earlierCrew = useDraft((draft) => draft.earlierCrew);
  const workers = earlierWorkersOf({ earlierCrew, jobs: useDraft((draft) => draft.jobs) });
  if (!earlierCrew || workers.length === 0) return null;
  return (
    <Card list>
      <SwitchRow
        title={t('draft.again.sameWorkers')}
        subtitle={t('draft.again.ifFree', { names: workers.map(({ name }) => name).join(', ') })}
        value={earlierCrew.isAskedFor}
        onChange={(isAskedFor) => store.update({ earlierCrew: { ...earlierCrew, isAskedFor } })}
      />
    </Card>
  );
}
