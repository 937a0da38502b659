import type { Walk } from '../walk';
import { accountWalks } from './account';
import { bookingWalks } from './booking';
import { consultWalks } from './consult';
import { homeWalks } from './home';
import { orderWalks } from './orders';

export const walks: Walk[] = [
  ...accountWalks,
  ...homeWalks,
  ...bookingWalks,
  ...orderWalks,
  ...consultWalks,
];
