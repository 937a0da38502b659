import type { TradeIcon } from '#contract';

import type { Tone } from '../theme';

/** Trades are told apart by colour as well as icon. Gold is left to premium. */
export const tradeTone: Record<TradeIcon, Tone> = {
  'hammer-wrench': 'primary',
  wall: 'primary',
  'home-roof': 'primary',
  'pipe-wrench': 'info',
  'water-pump': 'info',
  'air-conditioner': 'info',
  'lightning-bolt': 'warning',
  'key-variant': 'warning',
  shovel: 'warning',
  'format-paint': 'success',
  flower: 'success',
  broom: 'success',
  'view-grid': 'trust',
  'window-closed-variant': 'trust',
  'hand-saw': 'primary',
  fence: 'neutral',
};
