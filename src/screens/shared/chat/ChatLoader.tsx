import type { ReactElement } from 'react';

import type { Consultation } from '#contract';

import { EmptyState, QueryState, Screen } from '../../../components/ui';
import { hasCode } from '../../../store/api/ApiError';
import { useConsultation } from '../../../store/queries/consultations';
import { useT } from '../../../utils/i18n';

interface Props {
  id: string;
  onBack?: () => void;
  children: (consultation: Consultation) => ReactElement;
}

/** Stands in for a chat while it loads. A chat that is out of reach hides its saved copy too. */
export function ChatLoader({ id, onBack, children }: Props): ReactElement {
  const t = useT();
  const query = useConsultation(id);
  const isOutOfReach = hasCode(query.error, 'NOT_FOUND');
  if (query.data && !isOutOfReach) return children(query.data);
  return (
    <Screen title={t('chat.title')} onBack={onBack}>
      {isOutOfReach ? (
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('chat.outOfReach.title')}
          message={t('chat.outOfReach.message')}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
