import type { ReactElement } from 'react';

import type { Tone } from '../../../../components/theme';
import { ListRow, type IconName } from '../../../../components/ui';
import { useIsOffline } from '../../../../store/session/useSession';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps, OperatorAction } from '../actions/actionContext';

interface Props extends Pick<BookingPartProps, 'open'> {
  action: OperatorAction;
  icon: IconName;
  tone?: Tone;
}

export function ActionRow({ action, open, ...look }: Props): ReactElement {
  const t = useT();
  const title = t(`board.action.${action}`);
  return useIsOffline() ? (
    <ListRow {...look} title={title} subtitle={t('common.needsConnection')} />
  ) : (
    <ListRow {...look} title={title} onPress={() => open(action)} />
  );
}
