import type { WorkNorm } from './workNorms';

/** Work that the standard has no norm for. Its person-days are the consultant's own figure. */
export interface OwnWork extends Pick<WorkNorm, 'name' | 'nameEn' | 'unit' | 'trade'> {
  /** No norm lists its materials either, so she adds them to the plan. */
  needsMaterials: boolean;
}

const works = {
  hackOffTiles: {
    name: 'Bongkar keramik lama',
    nameEn: 'Hack off old tiles',
    unit: 'm2',
    trade: 'labourer',
    needsMaterials: false,
  },
  counter: {
    name: 'Meja dapur beton',
    nameEn: 'Concrete kitchen counter',
    unit: 'm',
    trade: 'mason',
    needsMaterials: true,
  },
  floorBase: {
    name: 'Urukan dan cor dasar lantai',
    nameEn: 'Fill and slab under the floor',
    unit: 'm2',
    trade: 'mason',
    needsMaterials: true,
  },
  roofFrame: {
    name: 'Rangka atap',
    nameEn: 'Roof frame',
    unit: 'm2',
    trade: 'roofer',
    needsMaterials: true,
  },
  traceLeak: {
    name: 'Cari sumber bocor',
    nameEn: 'Trace the leak',
    unit: 'm2',
    trade: 'roofer',
    needsMaterials: false,
  },
  chaseWalls: {
    name: 'Bobok dan tambal jalur kabel',
    nameEn: 'Cut and fill cable channels',
    unit: 'm',
    trade: 'electrician',
    needsMaterials: true,
  },
} satisfies Record<string, OwnWork>;

export type OwnWorkId = keyof typeof works;

export const ownWorks: Readonly<Record<OwnWorkId, OwnWork>> = works;

export const ownWorkIds = Object.keys(works) as OwnWorkId[];
