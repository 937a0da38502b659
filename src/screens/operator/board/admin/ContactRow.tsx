import type { ReactElement, ReactNode } from 'react';

import { isLandline } from '#contract';

import { useHasLargeText } from '../../../../components/theme';
import { IconButton, ListRow, Row, Stack } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useOtherApps } from '../../../shared/useOtherApps';

interface Props {
  name: string;
  phone: string | null;
  onPress?: () => void;
  /** More lines under the number. */
  children?: ReactNode;
}

export function ContactRow({ name, phone, onPress, children }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const apps = useOtherApps();
  const isStacked = useHasLargeText();
  if (!phone) return <ListRow title={name} />;

  const buttons = (
    <Row gap="none">
      {!isLandline(phone) && (
        <IconButton
          icon="whatsapp"
          tone="trust"
          label={t('board.contact.whatsApp', { name })}
          onPress={() => apps.whatsApp(phone)}
        />
      )}
      <IconButton
        icon="phone-outline"
        tone="trust"
        label={t('board.contact.call', { name })}
        onPress={() => apps.call(phone)}
      />
    </Row>
  );

  return (
    <Stack gap="none">
      <ListRow
        title={name}
        subtitle={format.phone(phone)}
        onPress={onPress}
        actions={!isStacked && buttons}
      >
        {children}
      </ListRow>
      {isStacked && <Stack padding="sm">{buttons}</Stack>}
    </Stack>
  );
}
