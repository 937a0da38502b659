import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';

import { normMaterials, planInput, type EstimatorCatalogue } from '#contract';

import { Notice, Screen, TextField, useToast } from '../../../components/ui';
import { isFromRoom } from '../../../store/plans/draftJobs';
import { contentOf, measurementsOf, titleOf } from '../../../store/plans/planContent';
import type { PlanDraft } from '../../../store/plans/planDraft';
import { useFigures } from '../../../store/plans/useFigures';
import {
  useHasSentPlan,
  usePlanEdits,
  useRevisedPlan,
  useSendPlan,
} from '../../../store/plans/usePlans';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { useRefusedFields } from '../../shared/useRefusedFields';
import { DiscardButton } from './DiscardButton';
import { DraftTabs } from './DraftTabs';
import { JobsSection } from './JobsSection';
import { MaterialsSection } from './MaterialsSection';
import { obstacleOf } from './obstacle';
import { PlanPreview } from './PlanPreview';
import { RoomSection } from './RoomSection';
import type { SectionProps } from './sectionProps';
import { SendBar } from './SendBar';
import { WorkingSection } from './WorkingSection';

interface Props {
  consultationId: string;
  draft: PlanDraft;
  drafts: readonly PlanDraft[];
  catalogue: EstimatorCatalogue;
  onLeave?: () => void;
}

export function PlanForm({
  consultationId,
  draft,
  drafts,
  catalogue,
  onLeave,
}: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const toast = useToast();
  const edits = usePlanEdits(consultationId);
  const sending = useSendPlan(consultationId);
  const hasArrived = useHasSentPlan(consultationId, draft.planId) && !sending.isPending;
  const refusedFields = useRefusedFields();
  const isBooked = Boolean(useRevisedPlan(draft)?.bookingId);

  const figures = useFigures(draft, catalogue);
  // One key can move every figure. The section that she is in shows it at once, as does the
  // total, and the others follow without holding up her next key.
  const now = useMemo(() => ({ draft, figures }), [draft, figures]);
  const later = useDeferredValue(now);
  const isInRoom = draft.room !== later.draft.room;
  const isInMaterials = draft.materials !== later.draft.materials;

  const { pricedJobs: jobs, materials, price } = figures;
  const missing = figures.estimate.unmatched
    .map(({ normMaterial }) => format.name(normMaterials[normMaterial]))
    .join(', ');
  const title = titleOf(draft);
  const notes = draft.notes ?? (missing && t('plan.notIncluded', { materials: missing }));
  const titleIssue = planInput.shape.title.safeParse(title).error?.issues[0]?.message;
  const notesIssue = planInput.shape.notes.safeParse(notes).error?.issues[0]?.message;
  const hasMistake = refusedFields.hasAny || Boolean(titleIssue ?? notesIssue);

  const { key } = draft;
  const unstarted = drafts.length === 0 ? draft : undefined;
  const edit = useCallback<SectionProps['edit']>(
    (change) => {
      if (unstarted) edits.start(unstarted);
      edits.edit(key, change);
    },
    [edits, key, unstarted],
  );

  function send(): void {
    const measurements = measurementsOf(draft, figures);
    const content = contentOf({ consultationId, title, jobs, materials, measurements, notes });
    edits.start(draft);
    // The form of a sent draft is gone before any callback given to `mutate` could run.
    sending.mutateAsync({ draft, content, expectedTotalIdr: price.totalIdr }).then(
      (outcome) => {
        if (outcome === 'revised') toast(t('plan.sentAsRevision'));
        if (!edits.has(draft.key)) onLeave?.();
      },
      () => undefined,
    );
  }

  const { trades } = catalogue;
  const section: SectionProps = { edit, trades, onValidChange: refusedFields.report };
  const isRevision = draft.replacesId !== null;
  return (
    <Screen
      testID="plan-editor"
      title={t('plan.title')}
      onBack={onLeave}
      actions={drafts.length > 0 && <DiscardButton onDiscard={() => edits.discard(draft.key)} />}
      header={
        drafts.length > 1 && (
          <DraftTabs drafts={drafts} shown={draft} trades={trades} onShow={edits.show} />
        )
      }
      footer={
        <SendBar
          label={t(isBooked ? 'plan.sendChange' : isRevision ? 'plan.sendRevision' : 'plan.send')}
          totalIdr={price.totalIdr}
          obstacle={
            obstacleOf(draft, figures, t) ?? (hasMistake ? t('plan.needs.corrections') : undefined)
          }
          sending={sending}
          hasArrived={hasArrived}
          onSend={send}
        />
      }
    >
      {isBooked ? (
        <Notice tone="warning" title={t('plan.booked.title')} message={t('plan.booked.message')} />
      ) : (
        isRevision && <Notice icon="pencil-outline" message={t('plan.revising')} />
      )}
      <RoomSection {...section} room={draft.room} hasJobs={draft.jobs.some(isFromRoom)} />
      <JobsSection {...section} figures={(isInRoom ? later : now).figures.jobs} />
      <MaterialsSection
        {...section}
        figures={(isInMaterials ? now : later).figures}
        sendError={sending.error}
      />
      <TextField
        optional
        label={t('plan.planTitle')}
        value={title}
        error={issueText(titleIssue)}
        onChangeText={(typed) => edit(() => ({ title: typed }))}
      />
      <TextField
        multiline
        optional
        label={t('plan.notes')}
        hint={t('plan.notesHint')}
        value={notes}
        error={issueText(notesIssue)}
        onChangeText={(typed) => edit(() => ({ notes: typed }))}
      />
      <PlanPreview figures={later.figures} />
      <WorkingSection figures={later.figures} earlierMaterials={draft.earlierMaterials} />
    </Screen>
  );
}
