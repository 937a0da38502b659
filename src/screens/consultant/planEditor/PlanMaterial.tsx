import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { limits, type MaterialLine } from '#contract';

import { MaterialRow } from '../../../components/booking/MaterialRow';
import { spacing } from '../../../components/theme';
import { Button, Notice } from '../../../components/ui';
import { isTooMuch, type PlanLine } from '../../../store/plans/planFigures';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { BackToEstimate } from './BackToEstimate';
import type { SectionProps } from './sectionProps';

interface Props extends Pick<SectionProps, 'onValidChange'> {
  line: PlanLine;
  /** The server refused the plan because this is no longer sold. */
  isWithdrawn: boolean;
  onChange: (line: MaterialLine) => void;
  onFollowEstimate: (materialId: string) => void;
  onEditCustom: (custom: { line: MaterialLine }) => void;
}

function PlanMaterialView({
  line,
  isWithdrawn,
  onChange,
  onFollowEstimate,
  onEditCustom,
  onValidChange,
}: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { estimated, quantity, ...material } = line;
  const excess = isTooMuch(line)
    ? t('plan.excess.quantity', {
        quantity: format.amount(quantity, material.unit),
        limit: format.quantity(limits.quantity),
      })
    : undefined;
  const problem = isWithdrawn ? t('plan.materials.withdrawn') : excess;

  return (
    <View>
      <MaterialRow
        material={material}
        quantity={quantity}
        onChange={(next) =>
          next.quantity === estimated ? onFollowEstimate(next.materialId) : onChange(next)
        }
        onValidChange={onValidChange}
      />
      {estimated !== undefined && estimated !== quantity && (
        <View style={styles.byHand}>
          <BackToEstimate
            label={format.name(material)}
            estimate={format.amount(estimated, material.unit)}
            onPress={() => onFollowEstimate(material.materialId)}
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
          onPress={() => onEditCustom({ line: { ...material, quantity } })}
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
}

/** One line of a plan, with the way back to its estimate. */
export const PlanMaterial = memo(PlanMaterialView);

const styles = StyleSheet.create({
  byHand: { marginTop: -spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  edit: { alignSelf: 'flex-start', marginTop: -spacing.md, marginLeft: spacing.xs },
  problem: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
