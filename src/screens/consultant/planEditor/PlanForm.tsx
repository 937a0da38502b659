import type { ReactElement } from 'react';

import { normMaterials, planInput, type EstimatorCatalogue } from '#contract';

import { PriceLines } from '../../../components/booking/PriceLines';
import { durationInWords } from '../../../components/chat/planWords';
import { Card, Notice, Screen, Section, TextField, useToast } from '../../../components/ui';
import { contentOf, measurementsOf, titleOf } from '../../../store/plans/planContent';
import type { PlanDraft } from '../../../store/plans/planDraft';
import { figuresOf } from '../../../store/plans/planFigures';
import { usePlanEdits, useRevisedPlan, useSendPlan } from '../../../store/plans/usePlans';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { useRefusedFields } from '../../shared/useRefusedFields';
import { DiscardButton } from './DiscardButton';
import { DraftTabs } from './DraftTabs';
import { JobsSection } from './JobsSection';
import { MaterialsSection } from './MaterialsSection';
import { obstacleOf } from './obstacle';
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
  const refusedFields = useRefusedFields();
  const isBooked = Boolean(useRevisedPlan(draft)?.bookingId);

  const figures = figuresOf(draft, catalogue);
  const { pricedJobs: jobs, materials, price } = figures;
  const missing = figures.estimate.unmatched
    .map(({ normMaterial }) => format.name(normMaterials[normMaterial]))
    .join(', ');
  const title = titleOf(draft);
  const notes = draft.notes ?? (missing && t('plan.notIncluded', { materials: missing }));
  const titleIssue = planInput.shape.title.safeParse(title).error?.issues[0]?.message;
  const notesIssue = planInput.shape.notes.safeParse(notes).error?.issues[0]?.message;
  const hasMistake = refusedFields.hasAny || Boolean(titleIssue ?? notesIssue);

  function edit(change: (current: PlanDraft) => Partial<PlanDraft>): void {
    if (drafts.length === 0) edits.start(draft);
    edits.edit(draft.key, change);
  }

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
  const section: SectionProps = {
    draft,
    figures,
    edit,
    trades,
    onValidChange: refusedFields.report,
  };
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
          onSend={send}
        />
      }
    >
      {isBooked ? (
        <Notice tone="warning" title={t('plan.booked.title')} message={t('plan.booked.message')} />
      ) : (
        isRevision && <Notice icon="pencil-outline" message={t('plan.revising')} />
      )}
      <RoomSection {...section} />
      <JobsSection {...section} />
      <MaterialsSection {...section} sendError={sending.error} />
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
      {jobs.length > 0 && (
        <Section title={t('plan.preview')} description={durationInWords(jobs, t)}>
          <Card>
            <PriceLines
              job={{ jobs, materials, ...price }}
              totalIdr={price.totalIdr}
              totalLabel={t('plan.total')}
            />
          </Card>
        </Section>
      )}
      <WorkingSection {...section} />
    </Screen>
  );
}
