import { memo, useState, type ReactElement } from 'react';

import { typedRoomOf, type AskedRoom, type EstimatorCatalogue } from '#contract';

import { QueryState, Screen } from '../../../components/ui';
import { withRoom } from '../../../store/plans/draftJobs';
import { blankDraft, type PlanDraft } from '../../../store/plans/planDraft';
import {
  useEstimatorCatalogue,
  useHasSentPlan,
  useUnsentPlans,
} from '../../../store/plans/usePlans';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { PlanForm } from './PlanForm';

interface Props {
  consultationId: string;
  /** What the customer said of her room. */
  room: AskedRoom | null;
  /** Back to the chat, where the editor is a screen of its own. */
  onLeave?: () => void;
}

function PlanEditorView({ consultationId, room, onLeave }: Props): ReactElement {
  const t = useT();
  const { drafts = [], shownKey } = useUnsentPlans(consultationId) ?? {};
  const shown = drafts.find(({ key }) => key === shownKey);
  const catalogue = useEstimatorCatalogue(shown);
  const isFirstPlan = !useHasSentPlan(consultationId);

  if (!catalogue.data) {
    return (
      <Screen title={t('plan.title')} onBack={onLeave}>
        <QueryState query={catalogue} />
      </Screen>
    );
  }
  const form = { consultationId, drafts, catalogue: catalogue.data, onLeave };
  return <OpenEditor {...form} shown={shown} room={isFirstPlan ? room : null} />;
}

export const PlanEditor = memo(PlanEditorView);

interface OpenProps extends Props {
  drafts: readonly PlanDraft[];
  shown: PlanDraft | undefined;
  catalogue: EstimatorCatalogue;
}

function OpenEditor({ shown, room, ...form }: OpenProps): ReactElement {
  const format = useFormat();
  const [opening, setOpening] = useState(() => {
    const blank = blankDraft();
    const asked = typedRoomOf(room, format.typed);
    const draft = { ...blank, ...withRoom(blank, asked, form.catalogue.trades, format.typed) };
    return { draft, hasRoom: room !== null };
  });
  // Her room is planned once. After it, and after each draft, comes an empty form with new ids.
  const isUsed = shown?.key === opening.draft.key || (opening.hasRoom && (shown || !room));
  if (isUsed) setOpening({ draft: blankDraft(), hasRoom: false });

  const draft = shown ?? opening.draft;
  // Text that a field refused must not outlive the draft that it was typed into.
  return <PlanForm key={draft.key} {...form} draft={draft} />;
}
