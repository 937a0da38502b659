import type { Walk } from '../walk';
import { accountWalks } from './account';
import { aftercareWalks } from './aftercare';
import { boardWalks } from './board';
import { bookingWalks } from './booking';
import { businessWalks } from './business';
import { byPhoneWalks } from './byPhone';
import { consultWalks } from './consult';
import { consultantWalks } from './consultant';
import { deliveryWalks } from './deliveries';
import { fieldWalks } from './fields';
import { homeWalks } from './home';
import { materialWalks } from './materials';
import { orderWalks } from './orders';
import { scheduleWalks } from './schedule';
import { workerWalks } from './workers';

export const walks: Walk[] = [
  ...accountWalks,
  ...homeWalks,
  ...bookingWalks,
  ...materialWalks,
  ...orderWalks,
  ...fieldWalks,
  ...consultWalks,
  ...consultantWalks,
  ...boardWalks,
  ...scheduleWalks,
  ...aftercareWalks,
  ...byPhoneWalks,
  ...deliveryWalks,
  ...workerWalks,
  ...businessWalks,
];
