import type { ReactElement } from 'react';
import * as z from 'zod';

import { FormField, useRecordForm } from '../../../components/ui';
import { useT, type Translate } from '../../../utils/i18n';
import { typedWarrantyDays } from '../../shared/typedValues';
import { SettingDialog } from './settingsDialogs';

const warrantyForm = z.object({ warrantyDays: typedWarrantyDays });

export function warrantyInWords(days: number, t: Translate): string {
  return days > 0 ? t('common.days', { count: days }) : t('business.warranty.none');
}

export function WarrantyDialog({
  days,
  onClose,
}: {
  days: number;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const form = useRecordForm(warrantyForm, { warrantyDays: days > 0 ? String(days) : '' });
  return (
    <SettingDialog
      setting="warranty"
      form={form}
      facts={{ [t('business.warranty.title')]: warrantyInWords(days, t) }}
      toChanges={(changes) => changes}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="warrantyDays"
        label={t('business.warranty.days')}
        hint={t('business.warranty.hint')}
        inputMode="numeric"
        autoFocus
      />
    </SettingDialog>
  );
}
