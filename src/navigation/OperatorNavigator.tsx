import type { ReactElement } from 'react';

import type { RolePaths } from './links';
import { RoleStack } from './RoleStack';
import { RoleTabs } from './RoleTabs';

const paths: RolePaths = { tabs: {}, screens: {} };

function OperatorTabs(): ReactElement {
  return <RoleTabs>{null}</RoleTabs>;
}

export function OperatorNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={OperatorTabs}>
      {null}
    </RoleStack>
  );
}
