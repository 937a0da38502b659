import type { Walk } from '../walk';
import { accountWalks } from './account';

export const walks: Walk[] = [...accountWalks];
