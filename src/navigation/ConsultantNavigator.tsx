import type { ReactElement } from 'react';

import type { RolePaths } from './links';
import { RoleStack } from './RoleStack';
import { RoleTabs } from './RoleTabs';

const paths: RolePaths = { tabs: {}, screens: {} };

function ConsultantTabs(): ReactElement {
  return <RoleTabs>{null}</RoleTabs>;
}

export function ConsultantNavigator(): ReactElement {
  return (
    <RoleStack paths={paths} tabs={ConsultantTabs}>
      {null}
    </RoleStack>
  );
}
