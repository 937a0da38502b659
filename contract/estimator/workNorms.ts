import { carpentry } from './norms/carpentry';
import { electrical } from './norms/electrical';
import { finishes } from './norms/finishes';
import { masonry } from './norms/masonry';
import { plumbing } from './norms/plumbing';
import type { WorkNorm } from './norms/workNorm';

export type { WorkNorm };

/** Credit this wherever the figures are shown. */
export const workNormsSource = 'AHSP Cipta Karya, SE Bina Konstruksi 182/2025';

// The Ministry of Public Works' figures, read from public spreadsheet copies of the standard.
// The trades and the English names are model-labelled. Plans and drafts store these ids.
const norms = { ...masonry, ...finishes, ...carpentry, ...plumbing, ...electrical };

export type WorkNormId = keyof typeof norms;

export const workNorms: Readonly<Record<WorkNormId, WorkNorm>> = norms;

export const workNormIds = Object.keys(norms) as WorkNormId[];
