import type { ReactElement } from 'react';

import { IconButton, ListRow, useToast } from '../../../../components/ui';
import { dial, openWhatsApp } from '../../../../utils/device/links';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';

interface Props {
  name: string;
  phone: string | null;
}

export function ContactRow({ name, phone }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  if (!phone) return <ListRow title={name} />;

  async function reach(opened: Promise<boolean>): Promise<void> {
    if (!(await opened)) toast(t('board.contact.failed'), 'error');
  }

  return (
    <ListRow
      title={name}
      subtitle={format.phone(phone)}
      actions={
        <>
          <IconButton
            icon="whatsapp"
            tone="trust"
            label={t('board.contact.whatsApp', { name })}
            onPress={() => void reach(openWhatsApp(phone))}
          />
          <IconButton
            icon="phone-outline"
            tone="trust"
            label={t('board.contact.call', { name })}
            onPress={() => void reach(dial(phone))}
          />
        </>
      }
    />
  );
}
