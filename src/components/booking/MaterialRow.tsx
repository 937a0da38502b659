import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { lineTotalIdr, type Material, type MaterialLine } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { spacing } from '../theme';
import { Row, Stack, Stepper, Text } from '../ui';

/** A material that can be given a quantity. */
export type MaterialOffer = Omit<MaterialLine, 'quantity'>;

export function offerOf({ id, name, nameEn, unit, priceIdr }: Material): MaterialOffer {
  return { materialId: id, name, nameEn, unit, unitPriceIdr: priceIdr };
}

interface Props {
  material: MaterialOffer;
  /** Zero for none. */
  quantity: number;
  /** Gets the whole line, whose quantity is zero when the material is removed. */
  onChange: (line: MaterialLine) => void;
  onValidChange?: (valid: boolean, materialId: string) => void;
}

function MaterialRowView({ material, quantity, onChange, onValidChange }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const name = format.name(material);
  const { materialId, unit, unitPriceIdr } = material;
  return (
    <Row wrap align="flex-start" justify="flex-end" style={styles.row} testID="material-row">
      <Stack gap="none" style={styles.words}>
        <Text variant="subtitle">{name}</Text>
        <Text variant="small" quiet tabular>
          {t('booking.pricePerUnit', { price: format.rupiah(unitPriceIdr), unit })}
        </Text>
        {quantity > 0 && (
          <Text variant="small" tone="primary" bold tabular>
            {format.rupiah(lineTotalIdr({ quantity, unitPriceIdr }))}
          </Text>
        )}
      </Stack>
      <Stepper
        key={materialId}
        quantity
        hideLabel
        label={name}
        value={quantity}
        onChange={(next) => onChange({ ...material, quantity: next })}
        onValidChange={(valid) => onValidChange?.(valid, materialId)}
      />
    </Row>
  );
}

/** A material with its price and a quantity to step or type. Its input is named after the material. */
export const MaterialRow = memo(MaterialRowView);

const styles = StyleSheet.create({
  row: {
    minHeight: 88,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    alignContent: 'center',
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
});
