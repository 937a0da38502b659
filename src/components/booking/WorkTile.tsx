import type { ReactElement } from 'react';

import type { PricedTrade } from '#contract';

import type { Tone } from '../theme';
import { IconTile, type IconName } from '../ui';
import { tradeTone } from './tradeTone';

type Jobs = readonly { trade: PricedTrade }[];

/** The picture of an order or a plan: its one trade, or a house for several. */
export function workLook(jobs: Jobs): { icon: IconName; tone: Tone } {
  const icon = jobs.length === 1 ? jobs[0]?.trade.icon : undefined;
  return icon ? { icon, tone: tradeTone[icon] } : { icon: 'home-outline', tone: 'primary' };
}

export function WorkTile({ jobs }: { jobs: Jobs }): ReactElement {
  return <IconTile {...workLook(jobs)} />;
}
