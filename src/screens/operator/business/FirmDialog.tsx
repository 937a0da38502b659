import type { ReactElement } from 'react';

import { firmInput, type Settings } from '#contract';

import { FormField, useRecordForm } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { SettingDialog } from './settingsDialogs';

interface Props {
  firm: Settings['firm'];
  onClose: () => void;
}

export function FirmDialog({ firm, onClose }: Props): ReactElement {
  const t = useT();
  const { name = '', address = '' } = firm ?? {};
  const form = useRecordForm(firmInput, { name, address });
  const labels = { name: t('business.firm.name'), address: t('business.firm.address') };
  return (
    <SettingDialog
      setting="firm"
      form={form}
      facts={{ [labels.name]: name, [labels.address]: address }}
      toChanges={(values) => ({ firm: values })}
      onClose={onClose}
    >
      <FormField control={form.control} name="name" label={labels.name} autoFocus={!firm} />
      <FormField control={form.control} name="address" label={labels.address} multiline />
    </SettingDialog>
  );
}
