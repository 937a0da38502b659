import type { ReactElement } from 'react';

import { useHasLargeText } from '../../../../components/theme';
import { IconButton, ListRow, Row } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useOtherApps } from '../../../shared/useOtherApps';

interface Props {
  name: string;
  phone: string | null;
}

export function ContactRow({ name, phone }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const apps = useOtherApps();
  const isStacked = useHasLargeText();
  if (!phone) return <ListRow title={name} />;

  const buttons = (
    <Row gap="none">
      <IconButton
        icon="whatsapp"
        tone="trust"
        label={t('board.contact.whatsApp', { name })}
        onPress={() => apps.whatsApp(phone)}
      />
      <IconButton
        icon="phone-outline"
        tone="trust"
        label={t('board.contact.call', { name })}
        onPress={() => apps.call(phone)}
      />
    </Row>
  );

  return (
    <ListRow title={name} subtitle={format.phone(phone)} actions={!isStacked && buttons}>
      {isStacked && buttons}
    </ListRow>
  );
}
