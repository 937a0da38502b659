import type { ReactElement } from 'react';

import type { RolePaths } from './links';
import { RoleStack } from './RoleStack';
import { RoleTabs } from './RoleTabs';

const paths: RolePaths = { tabs: {}, screens: {} };

function CustomerTabs(): ReactElement {
  return <RoleTabs>{null}</RoleTabs>;
}

export function CustomerNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={CustomerTabs}>
      {null}
    </RoleStack>
  );
}
