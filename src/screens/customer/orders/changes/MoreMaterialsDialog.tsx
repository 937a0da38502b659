import { useState, type ReactElement } from 'react';

import { summed, type MaterialLine } from '#contract';

import { Button } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import { quantityOf } from '../../../../utils/orderParts';
import { MaterialPicker } from '../../../shared/MaterialPicker';
import type { OrderDialogProps } from '../useCommandDialog';
import { RequestDialog } from './RequestDialog';

/** She picks only what is to be added. The request carries the order's whole list. */
export function MoreMaterialsDialog(props: OrderDialogProps): ReactElement {
  const t = useT();
  const [added, setAdded] = useState<MaterialLine[]>([]);
  const [isPicking, setIsPicking] = useState(true);
  const materials = summed([...props.order.materials, ...added]).map(quantityOf);

  function setLine(line: MaterialLine): void {
    setAdded((lines) => {
      const others = lines.filter(({ materialId }) => materialId !== line.materialId);
      return line.quantity > 0 ? [...others, line] : others;
    });
  }

  return (
    <>
      {isPicking && (
        <MaterialPicker
          lines={added}
          tradeIds={props.order.jobs.map(({ tradeId }) => tradeId)}
          onChange={setLine}
          onDismiss={added.length > 0 ? () => setIsPicking(false) : props.onClose}
        />
      )}
      <RequestDialog
        {...props}
        visible={!isPicking}
        title={t('orders.materials.action')}
        change={{ materials }}
      >
        <Button
          variant="outlined"
          icon="basket-plus-outline"
          label={t('orders.materials.edit', { count: added.length })}
          onPress={() => setIsPicking(true)}
        />
      </RequestDialog>
    </>
  );
}
