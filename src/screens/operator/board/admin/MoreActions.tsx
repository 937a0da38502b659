import type { ReactElement } from 'react';

import { Card, ListRow } from '../../../../components/ui';
import { useIsOffline } from '../../../../store/session/useSession';
import { mapLink } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useOtherApps } from '../../../shared/useOtherApps';
import { isOffered, type OperatorAction } from '../actions/offers';
import type { BookingPartProps } from '../actions/actionContext';
import { jobSheet } from './jobSheet';

export function MoreActions({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  const apps = useOtherApps();
  const isOffline = useIsOffline();
  const { address } = booking;
  // Only a booking that is still live can be cancelled, and one that is over needs none of these.
  if (!isOffered('cancel', booking)) return null;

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
        onPress={() => apps.share(jobSheet(booking), t('board.sheet.copied'))}
      />
      {address && (
        <ListRow
          icon="map-outline"
          title={t('board.openMap')}
          onPress={() => apps.open(mapLink(address))}
        />
      )}
      {isOffered('reschedule', booking) && (
        <ListRow icon="calendar-edit" {...rowFor('reschedule')} />
      )}
      <ListRow icon="close-circle-outline" tone="error" {...rowFor('cancel')} />
    </Card>
  );
}
