import type { ReactElement, ReactNode } from 'react';

import type { Problem, ProblemStep } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { Button, Card, Divider, Pill, RatingStars, Row, Stack, Text } from '../ui';
import { NotePhotos } from './NotePhotos';
import { ProblemPill } from './ProblemPill';

interface Props {
  problem: Problem;
  hasWarranty: boolean;
  onOpenOrder: (id: string) => void;
  /** Buttons under the last message. */
  children?: ReactNode;
}

/** A problem and all that followed it. */
export function ProblemCard({ problem, hasWarranty, onOpenOrder, children }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { status, isUnderWarranty, rating, text, createdAt, recordedBy } = problem;
  const origin = recordedBy
    ? ` · ${t('phoneOrders.problem.recordedBy', { name: recordedBy })}`
    : '';
  return (
    <Card gap="md" testID="problem">
      <Row wrap>
        <ProblemPill status={status} />
        {isUnderWarranty ? (
          <Pill label={t('aftercare.warranty.within')} icon="shield-check-outline" tone="trust" />
        ) : (
          hasWarranty && <Pill label={t('aftercare.warranty.outside')} icon="shield-off-outline" />
        )}
      </Row>
      <Stack gap="sm">
        <Text variant="small" quiet>
          {`${format.dateTime(createdAt)}${origin}`}
        </Text>
        {rating !== null && <RatingStars value={rating} />}
        <Text selectable quiet={!text}>
          {text || t('aftercare.problem.noComment')}
        </Text>
        <NotePhotos photoUrls={problem.photoUrls} sentAt={createdAt} />
      </Stack>
      {problem.steps.map((step, index) => (
        <Step key={index} step={step} onOpenOrder={onOpenOrder} />
      ))}
      {children}
    </Card>
  );
}

function Step({
  step,
  onOpenOrder,
}: Pick<Props, 'onOpenOrder'> & { step: ProblemStep }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { creditIdr, revisit } = step;
  const heading =
    step.action === 'reopenProblem'
      ? t(`aftercare.problem.${revisit ? 'revisitCancelled' : 'reopened'}`)
      : t('aftercare.problem.answeredBy', {
          name: step.staffName ?? t('aftercare.problem.theFirm'),
        });
  return (
    <>
      <Divider />
      <Stack gap="sm">
        <Row wrap justify="space-between" gap="xs">
          <Text variant="label">{heading}</Text>
          <Text variant="small" quiet>
            {format.dateTime(step.at)}
          </Text>
        </Row>
        {step.text !== '' && <Text selectable>{step.text}</Text>}
        <NotePhotos photoUrls={step.photoUrls} sentAt={step.at} />
        {creditIdr !== null && (
          <Text bold tabular tone="success">
            {t('aftercare.problem.credited', { amount: format.rupiah(creditIdr) })}
          </Text>
        )}
        {revisit && step.action === 'resolveProblem' && (
          <Button
            compact
            variant="outlined"
            tone="trust"
            icon="calendar-refresh-outline"
            label={t('aftercare.revisit.open', { code: revisit.code })}
            onPress={() => onOpenOrder(revisit.id)}
          />
        )}
      </Stack>
    </>
  );
}
