import { useContext, type ReactElement } from 'react';

import { Card, ListRow, OfflineContext, useToast } from '../../../../components/ui';
import { openUrl } from '../../../../utils/device/links';
import { shareText } from '../../../../utils/device/share';
import { useT } from '../../../../utils/i18n';
import { isOffered, type OperatorAction } from '../actions/offers';
import type { BookingPartProps } from '../actions/actionContext';
import { jobSheet, mapLink } from './jobSheet';

export function MoreActions({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  const toast = useToast();
  const isOffline = useContext(OfflineContext);
  const { address } = booking;
  // Only a booking that is still live can be cancelled, and one that is over needs none of these.
  if (!isOffered('cancel', booking)) return null;

  async function shareJobSheet(): Promise<void> {
    const outcome = await shareText(jobSheet(booking));
    if (outcome === 'copied') toast(t('board.sheet.copied'));
    if (outcome === 'failed') toast(t('board.sheet.failed'), 'error');
  }

  function rowFor(action: OperatorAction): {
    title: string;
    subtitle?: string;
    onPress?: () => void;
  } {
    const title = t(`board.action.${action}`);
    return isOffline
      ? { title, subtitle: t('common.needsConnection') }
      : { title, onPress: () => open(action) };
  }

  return (
    <Card list>
      <ListRow
        icon="share-variant-outline"
        title={t('board.sheet.share')}
        onPress={() => void shareJobSheet()}
      />
      {address && (
        <ListRow
          icon="map-outline"
          title={t('board.openMap')}
          onPress={() => void openUrl(mapLink(address))}
        />
      )}
      {isOffered('reschedule', booking) && (
        <ListRow icon="calendar-edit" {...rowFor('reschedule')} />
      )}
      <ListRow icon="close-circle-outline" tone="error" {...rowFor('cancel')} />
    </Card>
  );
}
