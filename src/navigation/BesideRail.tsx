import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Row, Stack } from '../components/ui';
import { useAppNavigation } from '../screens/shared/useAppNavigation';
import { TabBar } from './TabBar';
import { useHasRail, type TabItem } from './tabs';

interface Props {
  tabs: TabItem[];
  children: ReactNode;
}

/** Keeps the rail in view beside a screen that opens over the tabs. */
export function BesideRail({ tabs, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const route = useRoute();
  const owner = tabs.find(({ opens }) => opens?.some((name) => name === route.name));
  return (
    <Row grow gap="none" align="stretch">
      {useHasRail() && (
        <TabBar
          tabs={tabs}
          current={owner?.name}
          onPress={(screen) => navigation.popTo('Tabs', { screen })}
        />
      )}
      <Stack grow>{children}</Stack>
    </Row>
  );
}
