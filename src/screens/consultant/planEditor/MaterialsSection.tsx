import { memo, useCallback, useState, type ReactElement } from 'react';

import { inUnits, normMaterials, type MaterialLine, type UnavailableItems } from '#contract';

import { Button, Card, Notice, Section } from '../../../components/ui';
import { hasCode } from '../../../store/api/ApiError';
import { withMaterial } from '../../../store/plans/planDraft';
import type { PlanFigures } from '../../../store/plans/planFigures';
import { useFormat } from '../../../utils/format';
import { useLanguage, useT } from '../../../utils/i18n';
import { CustomLineDialog } from '../../shared/CustomLineDialog';
import { MaterialPicker } from '../../shared/MaterialPicker';
import { PlanMaterial } from './PlanMaterial';
import type { SectionProps } from './sectionProps';

interface Props extends SectionProps {
  figures: PlanFigures;
  sendError: unknown;
}

function MaterialsSectionView({ figures, edit, onValidChange, sendError }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const [custom, setCustom] = useState<{ line?: MaterialLine } | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const { lines, estimate } = figures;
  const withdrawn = hasCode(sendError, 'ITEM_UNAVAILABLE')
    ? (sendError.details as UnavailableItems).items
    : [];

  const setLine = useCallback(
    (line: MaterialLine) => edit((draft) => ({ materials: withMaterial(draft, line) })),
    [edit],
  );
  const followEstimate = useCallback(
    (id: string) =>
      edit(({ materials }) => ({
        materials: materials.filter(({ materialId }) => materialId !== id),
      })),
    [edit],
  );

  return (
    <Section
      title={t('plan.materials.title')}
      description={lines.length === 0 ? t('plan.materials.none') : undefined}
      action={{
        icon: 'plus',
        label: t('common.add'),
        accessibilityLabel: t('plan.materials.add'),
        onPress: () => setIsPicking(true),
      }}
    >
      {lines.length > 0 && (
        <Card list>
          {lines.map((line) => (
            <PlanMaterial
              key={line.materialId}
              line={line}
              isWithdrawn={withdrawn.some(({ id }) => id === line.materialId)}
              onChange={setLine}
              onFollowEstimate={followEstimate}
              onEditCustom={setCustom}
              onValidChange={onValidChange}
            />
          ))}
        </Card>
      )}
      {estimate.unmatched.length > 0 && (
        <Notice
          tone="warning"
          title={t('plan.materials.unmatchedTitle')}
          message={[
            ...estimate.unmatched.map(({ normMaterial, needed }) => {
              const material = normMaterials[normMaterial];
              return `${format.name(material)}: ${inUnits(needed, material.unit, language)}`;
            }),
            t('plan.materials.unmatchedAdvice'),
          ].join('\n')}
        />
      )}
      <Button
        variant="text"
        icon="plus"
        label={t('plan.customLine.add')}
        onPress={() => setCustom({})}
      />
      {custom && (
        <CustomLineDialog {...custom} onSave={setLine} onDismiss={() => setCustom(null)} />
      )}
      {isPicking && (
        <MaterialPicker lines={lines} onChange={setLine} onDismiss={() => setIsPicking(false)} />
      )}
    </Section>
  );
}

export const MaterialsSection = memo(MaterialsSectionView);
