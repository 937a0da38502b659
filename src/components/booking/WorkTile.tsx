import type { ReactElement } from 'react';

import type { PricedTrade } from '#contract';

import { IconTile } from '../ui';
import { tradeTone } from './tradeTone';

/** The picture of an order or a plan: its one trade, or a house for several. */
export function WorkTile({ jobs }: { jobs: readonly { trade: PricedTrade }[] }): ReactElement {
  const icon = jobs.length === 1 ? jobs[0]?.trade.icon : undefined;
  return icon ? <IconTile icon={icon} tone={tradeTone[icon]} /> : <IconTile icon="home-outline" />;
}
