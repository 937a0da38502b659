import type { ReactElement } from 'react';

import { isLandline } from '#contract';

import { Dialog, ListRow, QueryState } from '../../../components/ui';
import { useSettings } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useOtherApps } from '../../shared/useOtherApps';

interface Props {
  visible: boolean;
  orderCode: string;
  onClose: () => void;
}

/** Mounted with the order, so that the number is on the phone before she needs it offline. */
export function SupportDialog({ visible, orderCode, onClose }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const apps = useOtherApps();

  function chatInstead(): void {
    onClose();
    navigation.navigate('NewConsultation');
  }

  return (
    <Dialog flush visible={visible} title={t('orders.support.contact')} onDismiss={onClose}>
      <QueryState query={settings}>
        {({ supportPhone }) =>
          supportPhone === null ? (
            <ListRow
              icon="forum-outline"
              tone="trust"
              title={t('orders.support.chat')}
              subtitle={t('orders.support.mentionCode', { code: orderCode })}
              onPress={chatInstead}
            />
          ) : (
            <>
              {!isLandline(supportPhone) && (
                <ListRow
                  icon="whatsapp"
                  tone="trust"
                  title={t('orders.support.whatsApp')}
                  subtitle={t('orders.support.mentionCode', { code: orderCode })}
                  onPress={() =>
                    apps.whatsApp(supportPhone, t('orders.support.opening', { code: orderCode }))
                  }
                />
              )}
              <ListRow
                icon="phone-outline"
                tone="trust"
                title={t('orders.support.call')}
                subtitle={format.phone(supportPhone)}
                onPress={() => apps.call(supportPhone)}
              />
            </>
          )
        }
      </QueryState>
    </Dialog>
  );
}
