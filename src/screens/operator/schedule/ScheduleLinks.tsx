import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsWide } from '../../../components/theme';
import { Button, IconButton } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

const links = [
  { route: 'Deliveries', label: 'deliveries.title', icon: 'truck-outline' },
  { route: 'DaysWorked', label: 'schedule.daysWorked', icon: 'cash-clock' },
] as const;

/** The week's other two lists: what to bring, and whom to pay. */
export function ScheduleLinks(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const isWide = useIsWide();
  return (
    <>
      {links.map(({ route, label, icon }) => {
        const link = { icon, label: t(label), onPress: () => navigation.navigate(route) };
        return isWide ? (
          <Button key={route} variant="text" compact {...link} />
        ) : (
          <IconButton key={route} {...link} />
        );
      })}
    </>
  );
}
