import type { ReactElement } from 'react';

import { limits, planInput, type EstimatorCatalogue, type WorkNormId } from '#contract';

import { PriceLines } from '../../../components/booking/PriceLines';
import {
  ActionBar,
  Card,
  Notice,
  Screen,
  Section,
  TextField,
  useToast,
} from '../../../components/ui';
import type { PlanDraft } from '../../../store/plans/planDraft';
import { figuresOf } from '../../../store/plans/planFigures';
import { usePlanEdits, useSendPlan } from '../../../store/plans/usePlans';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { useRefusedFields } from '../../shared/useRefusedFields';
import { CrewSection } from './CrewSection';
import { DiscardButton } from './DiscardButton';
import { DraftTabs } from './DraftTabs';
import { WorkItemsSection } from './WorkItemsSection';
import { MaterialsSection } from './MaterialsSection';
import type { SectionProps } from './sectionProps';
import { workItemsInWords } from './words';
import { WorkingSection } from './WorkingSection';

interface Props {
  consultationId: string;
  draft: PlanDraft;
  drafts: readonly PlanDraft[];
  catalogue: EstimatorCatalogue;
  isMeasuring: boolean;
  onWorkItemsAdded: () => void;
  onLeave?: () => void;
}

export function PlanForm({
  consultationId,
  draft,
  drafts,
  catalogue,
  isMeasuring,
  onWorkItemsAdded,
  onLeave,
}: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const toast = useToast();
  const edits = usePlanEdits(consultationId);
  const sending = useSendPlan(consultationId);
  const refusedFields = useRefusedFields();

  const figures = figuresOf(draft, catalogue);
  const { trade, days, materials, price } = figures;
  const { workerCount } = draft;
  const notes = draft.notes ?? workItemsInWords(figures.estimate, t, format);
  const notesIssue = planInput.shape.notes.safeParse(notes).error?.issues[0]?.message;
  const section: SectionProps = {
    draft,
    figures,
    edit: (change) => edits.edit(draft.key, change),
    onValidChange: refusedFields.report,
  };

  function obstacle(): string | undefined {
    if (!trade) return t(draft.workItems.length > 0 ? 'plan.needs.trade' : 'plan.needs.start');
    if (figures.hasUnmeasuredItem) return t('plan.needs.measurements');
    if (figures.excesses.length > 0) return t('plan.needs.smaller');
    if (materials.length > limits.materialLines) {
      return t('plan.needs.fewerLines', { limit: limits.materialLines });
    }
    return refusedFields.hasAny || notesIssue ? t('plan.needs.corrections') : undefined;
  }

  function addWorkItems(normIds: WorkNormId[]): void {
    onWorkItemsAdded();
    edits.addWorkItems(normIds, catalogue.trades);
  }

  function send(): void {
    if (!trade) return;
    const lines = materials.map(({ materialId, quantity }) => ({ materialId, quantity }));
    const content = {
      consultationId,
      tradeId: trade.id,
      workerCount,
      days,
      materials: lines,
      notes,
    };
    // The form of a sent draft is gone before any callback given to `mutate` could run.
    sending.mutateAsync({ draft, content }).then(
      (outcome) => {
        if (outcome === 'revised') toast(t('plan.sentAsRevision'));
        if (edits.isEmpty()) onLeave?.();
      },
      () => undefined,
    );
  }

  return (
    <Screen
      testID="plan-editor"
      title={t('plan.title')}
      onBack={onLeave}
      actions={drafts.length > 0 && <DiscardButton onDiscard={() => edits.discard(draft.key)} />}
      header={
        drafts.length > 1 && (
          <DraftTabs drafts={drafts} shown={draft} trades={catalogue.trades} onShow={edits.show} />
        )
      }
      footer={
        <ActionBar
          needsConnection
          label={t(draft.replacesId ? 'plan.sendRevision' : 'plan.send')}
          total={{ label: t('plan.total'), value: format.rupiah(price.totalIdr) }}
          disabledReason={obstacle()}
          loading={sending.isPending}
          error={sending.error}
          onPress={send}
        />
      }
    >
      {draft.replacesId !== null && <Notice icon="pencil-outline" message={t('plan.revising')} />}
      <WorkItemsSection {...section} autoFocus={isMeasuring} onAdd={addWorkItems} />
      <CrewSection {...section} trades={catalogue.trades} />
      <MaterialsSection {...section} sendError={sending.error} />
      <TextField
        multiline
        optional
        label={t('plan.notes')}
        value={notes}
        error={issueText(notesIssue)}
        onChangeText={(typed) => section.edit(() => ({ notes: typed }))}
      />
      {trade && (
        <Section title={t('plan.preview')}>
          <Card>
            <PriceLines
              job={{ trade, workerCount, days, materials, ...price }}
              totalIdr={price.totalIdr}
              totalLabel={t('plan.total')}
            />
          </Card>
        </Section>
      )}
      <WorkingSection estimate={figures.estimate} />
    </Screen>
  );
}
