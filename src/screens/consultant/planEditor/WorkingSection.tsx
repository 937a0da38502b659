import type { ReactElement } from 'react';

import {
  normMaterials,
  workNorms,
  workNormsSource,
  type MaterialNeed,
  type WorkEstimate,
  type WorkingLine,
} from '#contract';

import { Card, Row, Section, Stack, Text } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { inUnits } from './words';

/** Every multiplication behind the estimate, so that the consultant can check or explain it. */
export function WorkingSection({ estimate }: { estimate: WorkEstimate }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  if (estimate.labour.length === 0) return null;

  function neededOf({ needed, normMaterial }: MaterialNeed, amount = needed): string {
    return inUnits(amount, normMaterials[normMaterial].unit, t, format);
  }

  return (
    <Section
      title={t('plan.working.title')}
      description={t('plan.working.credit', { source: workNormsSource })}
    >
      <Card list testID="working">
        <Working
          title={t('booking.price.labour')}
          result={t('plan.working.personDays', { amount: format.decimal(estimate.personDays, 1) })}
          lines={estimate.labour}
        />
        {estimate.materials.map((need) => (
          <Working
            key={need.normMaterial}
            title={format.name(need.material)}
            result={`${format.quantity(need.quantity)} ${need.material.unit}`}
            lines={need.working}
            conclusion={t('plan.working.roundedUp', {
              needed:
                need.unitHolds === 1
                  ? neededOf(need)
                  : `${neededOf(need)} ÷ ${neededOf(need, need.unitHolds)}`,
            })}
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

interface WorkingProps {
  title: string;
  result: string;
  lines: readonly WorkingLine[];
  conclusion?: string;
}

function Working({ title, result, lines, conclusion }: WorkingProps): ReactElement {
  const t = useT();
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
              {`${inUnits(amount, norm.unit, t, format)} × ${format.decimal(perUnit, 4)} = ${format.decimal(total, 4)}`}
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
