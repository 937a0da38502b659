import { memo, useState, type ReactElement } from 'react';

import {
  inUnits,
  normMaterials,
  ownWorks,
  workingDecimals,
  workNorms,
  workNormsSource,
  type MaterialEstimate,
  type MaterialNeed,
  type WorkingLine,
} from '#contract';

import { Button, Card, Row, Section, Stack, Text } from '../../../components/ui';
import { hasWork } from '../../../store/plans/draftJobs';
import type { PlanDraft } from '../../../store/plans/planDraft';
import type { JobFigures, PlanFigures } from '../../../store/plans/planFigures';
import { useFormat } from '../../../utils/format';
import { useLanguage, useT } from '../../../utils/i18n';

interface Props extends Pick<PlanDraft, 'earlierMaterials'> {
  figures: PlanFigures;
}

function WorkingSectionView({
  earlierMaterials,
  figures: { jobs, estimate },
}: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const [isAskedFor, setIsAskedFor] = useState(false);
  if (!jobs.some(({ job }) => hasWork(job))) return null;
  // A whole room's working runs to a hundred lines.
  if (jobs.length > 1 && !isAskedFor) {
    return (
      <Button
        variant="text"
        tone="trust"
        icon="calculator-variant-outline"
        label={t('plan.working.title')}
        onPress={() => setIsAskedFor(true)}
      />
    );
  }

  function besidesNorms({ job, measured }: JobFigures): string | undefined {
    const own = measured.ownFigures.map(
      ({ ownWorkId, personDays }) =>
        `${format.name(ownWorks[ownWorkId])} · ${t('plan.ownFigure.mark')}: ${format.decimal(personDays, workingDecimals)}`,
    );
    const earlier = job.earlierPersonDays
      ? [t('plan.working.earlier', { amount: job.earlierPersonDays })]
      : [];
    return [...own, ...earlier].join('\n') || undefined;
  }

  function sumOf(need: MaterialEstimate): string {
    const earlier = earlierMaterials.find(({ materialId }) => materialId === need.material.id);
    const needed =
      need.unitHolds === 1
        ? neededOf(need)
        : `${neededOf(need)} ÷ ${neededOf(need, need.unitHolds)}`;
    return [
      t('plan.working.roundedUp', { needed }),
      ...(earlier
        ? [t('plan.working.earlier', { amount: format.quantity(earlier.quantity) })]
        : []),
    ].join('\n');
  }

  function neededOf({ needed, normMaterial }: MaterialNeed, amount = needed): string {
    return inUnits(amount, normMaterials[normMaterial].unit, language);
  }

  return (
    <Section
      title={t('plan.working.title')}
      description={t('plan.working.credit', { source: workNormsSource })}
    >
      <Card list testID="working">
        {jobs.map((job) => (
          <Working
            key={job.job.key}
            title={job.trade ? format.name(job.trade) : t('booking.price.labour')}
            result={t('plan.working.personDays', { amount: format.decimal(job.personDays, 2) })}
            lines={job.labour}
            conclusion={besidesNorms(job)}
          />
        ))}
        {estimate.materials.map((need) => (
          <Working
            key={need.normMaterial}
            title={format.name(need.material)}
            result={format.amount(need.quantity, need.material.unit)}
            lines={need.working}
            conclusion={sumOf(need)}
          />
        ))}
        {estimate.unmatched.map((need) => (
          <Working
            key={need.normMaterial}
            title={format.name(normMaterials[need.normMaterial])}
            result={neededOf(need)}
            lines={need.working}
            conclusion={t('plan.materials.unmatchedTitle')}
          />
        ))}
      </Card>
    </Section>
  );
}

/** Every multiplication behind the estimate, so that the consultant can check or explain it. */
export const WorkingSection = memo(WorkingSectionView);

interface WorkingProps {
  title: string;
  result: string;
  lines: readonly WorkingLine[];
  conclusion?: string;
}

function Working({ title, result, lines, conclusion }: WorkingProps): ReactElement {
  const language = useLanguage();
  const format = useFormat();
  return (
    <Stack gap="xs" padding="lg">
      <Row wrap justify="space-between">
        <Text variant="label">{title}</Text>
        <Text variant="label" tone="trust" tabular>
          {result}
        </Text>
      </Row>
      {lines.map(({ normId, amount, perUnit, total }, index) => {
        const norm = workNorms[normId];
        return (
          <Stack key={index} gap="none">
            <Text variant="caption" quiet>
              {`${format.name(norm)} · AHSP ${norm.item}`}
            </Text>
            <Text variant="small" tabular>
              {`${inUnits(amount, norm.unit, language)} × ${format.decimal(perUnit, workingDecimals)} = ${format.decimal(total, workingDecimals)}`}
            </Text>
          </Stack>
        );
      })}
      {conclusion !== undefined && (
        <Text variant="small" quiet tabular>
          {conclusion}
        </Text>
      )}
    </Stack>
  );
}
