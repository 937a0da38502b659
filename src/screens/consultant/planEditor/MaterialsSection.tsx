import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  inUnits,
  limits,
  normMaterials,
  type MaterialLine,
  type UnavailableItems,
} from '#contract';

import { MaterialRow } from '../../../components/booking/MaterialRow';
import { spacing } from '../../../components/theme';
import { Button, Card, Notice, Section } from '../../../components/ui';
import { hasCode } from '../../../store/api/ApiError';
import { withMaterial } from '../../../store/plans/planDraft';
import { isTooMuch, type PlanLine } from '../../../store/plans/planFigures';
import { useFormat } from '../../../utils/format';
import { useLanguage, useT } from '../../../utils/i18n';
import { CustomLineDialog } from '../../shared/CustomLineDialog';
import { MaterialPicker } from '../../shared/MaterialPicker';
import { BackToEstimate } from './BackToEstimate';
import type { SectionProps } from './sectionProps';

interface Props extends SectionProps {
  sendError: unknown;
}

export function MaterialsSection({ figures, edit, onValidChange, sendError }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const [custom, setCustom] = useState<{ line?: MaterialLine } | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const { lines, estimate } = figures;
  const withdrawn = hasCode(sendError, 'ITEM_UNAVAILABLE')
    ? (sendError.details as UnavailableItems).items
    : [];

  function setLine(line: MaterialLine): void {
    edit((draft) => ({ materials: withMaterial(draft, line) }));
  }

  function followEstimate(id: string): void {
    edit((draft) => ({ materials: draft.materials.filter(({ materialId }) => materialId !== id) }));
  }

  function problemOf(line: PlanLine): string | undefined {
    const { materialId, quantity, unit } = line;
    if (withdrawn.some(({ id }) => id === materialId)) return t('plan.materials.withdrawn');
    if (!isTooMuch(line)) return undefined;
    return t('plan.excess.quantity', {
      quantity: format.amount(quantity, unit),
      limit: format.quantity(limits.quantity),
    });
  }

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
          {lines.map((line) => {
            const { estimated, quantity, ...material } = line;
            const problem = problemOf(line);
            return (
              <View key={material.materialId}>
                <MaterialRow
                  material={material}
                  quantity={quantity}
                  onChange={(next) =>
                    next.quantity === estimated ? followEstimate(next.materialId) : setLine(next)
                  }
                  onValidChange={onValidChange}
                />
                {estimated !== undefined && estimated !== quantity && (
                  <View style={styles.byHand}>
                    <BackToEstimate
                      label={format.name(material)}
                      estimate={format.amount(estimated, material.unit)}
                      onPress={() => followEstimate(material.materialId)}
                    />
                  </View>
                )}
                {material.isCustom && (
                  <Button
                    compact
                    variant="text"
                    tone="trust"
                    icon="pencil-outline"
                    label={t('common.edit')}
                    accessibilityLabel={t('plan.customLine.edit', { name: material.name })}
                    onPress={() => setCustom({ line: { ...material, quantity } })}
                    style={styles.edit}
                  />
                )}
                {problem !== undefined && (
                  <View style={styles.problem}>
                    <Notice tone="warning" message={problem} />
                  </View>
                )}
              </View>
            );
          })}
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

const styles = StyleSheet.create({
  byHand: { marginTop: -spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  edit: { alignSelf: 'flex-start', marginTop: -spacing.md, marginLeft: spacing.xs },
  problem: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
