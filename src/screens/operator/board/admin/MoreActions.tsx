import type { ReactElement } from 'react';

import { Card, ListRow } from '../../../../components/ui';
import { mapLink } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useOtherApps } from '../../../shared/useOtherApps';
import type { BookingPartProps } from '../actions/actionContext';
import { ActionRow } from './ActionRow';
import { jobSheet } from './jobSheet';

export function MoreActions({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  const apps = useOtherApps();
  const { address, allowedActions } = booking;
  // Only a booking that is still live can be cancelled, and one that is over needs none of these.
  if (!allowedActions.includes('cancel')) return null;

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
      {allowedActions.includes('reschedule') && (
        <ActionRow action="reschedule" icon="calendar-edit" open={open} />
      )}
      <ActionRow action="cancel" icon="close-circle-outline" tone="error" open={open} />
    </Card>
  );
}
