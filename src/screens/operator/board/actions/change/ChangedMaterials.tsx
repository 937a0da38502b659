import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Section, Stack, Stepper, Text } from '../../../../../components/ui';
import { useFormat } from '../../../../../utils/format';
import { useT } from '../../../../../utils/i18n';
import { CustomLineDialog } from '../../../../shared/CustomLineDialog';
import { MaterialPicker } from '../../../../shared/MaterialPicker';
import type { DraftPartProps } from './ChangedJobs';

/** Quantities only: a line may end up at two prices, and the summary has the amounts. */
export function ChangedMaterials({ draft, onValidChange }: DraftPartProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [adding, setAdding] = useState<'catalogue' | 'custom'>();
  const { lines, setLine } = draft;
  const close = (): void => setAdding(undefined);

  return (
    <Section title={t('booking.price.materials')}>
      {lines.length > 0 && (
        <Card list>
          {lines.map((line) => (
            <Row key={line.materialId} wrap padding="md" justify="flex-end">
              <Stack gap="none" style={styles.words}>
                <Text>{format.name(line)}</Text>
                <Text variant="small" quiet>
                  {format.unit(line.unit)}
                </Text>
              </Stack>
              <Stepper
                quantity
                hideLabel
                label={format.name(line)}
                value={line.quantity}
                onChange={(quantity) => setLine({ ...line, quantity })}
                onValidChange={(valid) => onValidChange(valid, line.materialId)}
              />
            </Row>
          ))}
        </Card>
      )}
      <Button
        variant="outlined"
        icon="plus"
        label={t('board.change.addMaterials')}
        onPress={() => setAdding('catalogue')}
      />
      <Button variant="text" label={t('plan.customLine.add')} onPress={() => setAdding('custom')} />
      {adding === 'catalogue' && (
        <MaterialPicker lines={lines} onChange={setLine} onDismiss={close} />
      )}
      {adding === 'custom' && <CustomLineDialog onSave={setLine} onDismiss={close} />}
    </Section>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 112 } });
