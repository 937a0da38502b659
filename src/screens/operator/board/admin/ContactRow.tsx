import type { ReactElement } from 'react';

import { useHasLargeText } from '../../../../components/theme';
import { IconButton, ListRow, Row, useToast } from '../../../../components/ui';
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
  const isStacked = useHasLargeText();
  if (!phone) return <ListRow title={name} />;

  async function reach(opened: Promise<boolean>): Promise<void> {
    if (!(await opened)) toast(t('board.contact.failed'), 'error');
  }

  const buttons = (
    <Row gap="none">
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
    </Row>
  );

  return (
    <ListRow title={name} subtitle={format.phone(phone)} actions={!isStacked && buttons}>
      {isStacked && buttons}
    </ListRow>
  );
}
