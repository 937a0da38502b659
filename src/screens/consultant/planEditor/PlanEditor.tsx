import { memo, useState, type ReactElement } from 'react';

import { QueryState, Screen } from '../../../components/ui';
import { blankDraft } from '../../../store/plans/planDraft';
import { useEstimatorCatalogue, useUnsentPlans } from '../../../store/plans/usePlans';
import { useT } from '../../../utils/i18n';
import { PlanForm } from './PlanForm';

interface Props {
  consultationId: string;
  /** Back to the chat, where the editor is a screen of its own. */
  onLeave?: () => void;
}

function PlanEditorView({ consultationId, onLeave }: Props): ReactElement {
  const t = useT();
  const catalogue = useEstimatorCatalogue();
  const unsent = useUnsentPlans(consultationId);
  const [blank, setBlank] = useState(() => blankDraft());
  // Once the empty form has become a draft, the next one must start as a form of its own.
  if (unsent?.shownKey === blank.key) setBlank(blankDraft());
  // Until work items are added, the keyboard belongs to the chat beside the editor.
  const [isMeasuring, setIsMeasuring] = useState(false);

  const drafts = unsent?.drafts ?? [];
  const draft = drafts.find(({ key }) => key === unsent?.shownKey) ?? blank;

  if (!catalogue.data) {
    return (
      <Screen title={t('plan.title')} onBack={onLeave}>
        <QueryState query={catalogue} />
      </Screen>
    );
  }
  return (
    <PlanForm
      // Text that a field refused must not outlive the draft that it was typed into.
      key={draft.key}
      consultationId={consultationId}
      draft={draft}
      drafts={drafts}
      catalogue={catalogue.data}
      isMeasuring={isMeasuring}
      onWorkItemsAdded={() => setIsMeasuring(true)}
      onLeave={onLeave}
    />
  );
}

export const PlanEditor = memo(PlanEditorView);
