import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { lineTotalIdr, type MaterialLine, type MaterialOffer } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { spacing, touchTarget, useHasLargeText, useTextScale } from '../theme';
import { Button, Row, Stack, Stepper, Text } from '../ui';
import { MaterialPicture, type Picture } from './MaterialPicture';

/** On a phone this leaves room for "Add", and sends the stepper to a line of its own. */
const narrowestAbout = 188;

interface Props {
  material: MaterialOffer;
  /** For a list that she browses. A plan's own lines do without. */
  picture?: Picture;
  /** Zero for none. */
  quantity: number;
  /** Gets the whole line, whose quantity is zero when the material is removed. */
  onChange: (line: MaterialLine) => void;
  onValidChange?: (valid: boolean, materialId: string) => void;
}

function MaterialRowView({ picture, ...props }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const textScale = useTextScale();
  const { material } = props;
  const name = format.name(material);
  return (
    <Row wrap justify="flex-end" style={styles.row} testID="material-row">
      <Row gap="md" style={[styles.about, { flexBasis: narrowestAbout * textScale }]}>
        {picture && !hasLargeText && (
          <MaterialPicture {...picture} name={t('catalogue.materials.photoOf', { name })} />
        )}
        <Stack gap="none" grow>
          <Text variant="subtitle">{name}</Text>
          <Text variant="small" quiet tabular>
            {t('booking.pricePerUnit', {
              price: format.rupiah(material.unitPriceIdr),
              unit: format.unit(material.unit),
            })}
          </Text>
        </Stack>
      </Row>
      <Quantity key={material.materialId} {...props} />
    </Row>
  );
}

/** "Add" until it has a quantity, which is then stepped or typed in an input named after it. */
export const MaterialRow = memo(MaterialRowView);

function Quantity({ material, quantity, onChange, onValidChange }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const [wasAddedHere, setWasAddedHere] = useState(false);
  const name = format.name(material);
  const { materialId, unitPriceIdr } = material;
  if (quantity === 0) {
    return (
      <Button
        compact
        variant="tonal"
        label={t('common.add')}
        accessibilityLabel={t('catalogue.materials.addNamed', { name })}
        onPress={() => {
          setWasAddedHere(true);
          onChange({ ...material, quantity: 1 });
        }}
        style={styles.add}
      />
    );
  }
  return (
    <Row wrap align="flex-start" justify="flex-end" style={styles.quantity}>
      <Stack justify="center" style={styles.total}>
        <Text variant="label" tone="primary" tabular>
          {format.rupiah(lineTotalIdr({ quantity, unitPriceIdr }))}
        </Text>
      </Stack>
      <Stepper
        quantity
        hideLabel
        focusesPlus={wasAddedHere}
        label={name}
        value={quantity}
        onChange={(next) => onChange({ ...material, quantity: next })}
        onValidChange={(valid) => onValidChange?.(valid, materialId)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // It takes nearly all spare width while the quantity fits beside it.
  about: { flexGrow: 100, flexShrink: 1 },
  add: { minWidth: 72 },
  quantity: { flexGrow: 1, maxWidth: '100%' },
  total: { flexGrow: 1, minHeight: touchTarget },
});
