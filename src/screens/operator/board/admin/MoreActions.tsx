import type { ReactElement } from 'react';

import { Card, ListRow } from '../../../../components/ui';
import { mapLink } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useOtherApps } from '../../../shared/useOtherApps';
import type { BookingPartProps } from '../actions/actionContext';
import { ActionRow } from './ActionRow';

export function MoreActions({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  const apps = useOtherApps();
  const { address, allowedActions } = booking;
  // Only a booking that is still live can be cancelled, and one that is over needs none of these.
  if (!allowedActions.includes('cancel')) return null;

  return (
    <Card list>
      {allowedActions.includes('proposeChange') && (
        <ActionRow action="proposeChange" icon="swap-horizontal" open={open} />
      )}
      {address && (
        <ListRow
          icon="map-outline"
          title={t('board.openMap')}
          onPress={() => apps.open(mapLink(address))}
        />
      )}
      <ActionRow action="cancel" icon="close-circle-outline" tone="error" open={open} />
    </Card>
  );
}
