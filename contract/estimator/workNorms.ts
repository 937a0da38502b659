import type { NormMaterialId, NormTrade } from './normLinks';

/** Credit this wherever the figures are shown. */
export const workNormsSource = 'AHSP Cipta Karya, SE Bina Konstruksi 182/2025';

export const labourLines = ['helper', 'tradesperson', 'lead', 'foreman'] as const;

export interface WorkNorm {
  /** The work item's number in the standard. */
  item: string;
  name: string;
  nameEn: string;
  unit: 'm2' | 'm' | 'm3' | 'titik' | 'buah';
  trade: NormTrade;
  /** Person-days for one unit of the work item. */
  labour: Record<(typeof labourLines)[number], number>;
  /** What one unit of the work item uses, in each norm material's own unit. */
  materials: Partial<Record<NormMaterialId, number>>;
}

// The Ministry of Public Works' figures, read from public spreadsheet copies of the standard.
// The trades and the English names are model-labelled.
const norms = {
  brickWallHalf: {
    item: '3.6.1.8',
    name: 'Pasangan dinding bata merah 1/2 bata (1:4)',
    nameEn: 'Half-brick red-brick wall',
    unit: 'm2',
    trade: 'mason',
    labour: { helper: 0.2, tradesperson: 0.1, lead: 0.01, foreman: 0.0033 },
    materials: { redBrick: 71.91, cement: 11.5, sand: 0.043 },
  },
  lightBlockWall: {
    item: '3.6.4.2',
    name: 'Pasangan dinding bata ringan 10 cm',
    nameEn: 'Lightweight block wall, 10 cm',
    unit: 'm2',
    trade: 'mason',
    labour: { helper: 0.1667, tradesperson: 0.0833, lead: 0.0083, foreman: 0.0028 },
    materials: { lightBlock: 8.75, blockMortar: 3.429 },
  },
  plaster: {
    item: '3.7.4',
    name: 'Plesteran 1:4 tebal 15 mm (satu sisi)',
    nameEn: 'Plaster 1:4, 15 mm (one face)',
    unit: 'm2',
    trade: 'mason',
    labour: { helper: 0.2, tradesperson: 0.1, lead: 0.01, foreman: 0.0033 },
    materials: { cement: 6.24, sand: 0.024 },
  },
  skimCoat: {
    item: '3.7.8',
    name: 'Acian (satu sisi)',
    nameEn: 'Skim coat (one face)',
    unit: 'm2',
    trade: 'mason',
    labour: { helper: 0.2, tradesperson: 0.1, lead: 0.01, foreman: 0.0033 },
    materials: { cement: 3.25 },
  },
  floorTile30: {
    item: '3.9.8.4',
    name: 'Lantai keramik 30x30',
    nameEn: 'Ceramic floor 30x30',
    unit: 'm2',
    trade: 'tiler',
    labour: { helper: 0.1429, tradesperson: 0.0714, lead: 0.0071, foreman: 0.0024 },
    materials: { floorTile30: 11.667, cement: 13.632, grout: 1.5, sand: 0.027 },
  },
  floorTile40: {
    item: '3.9.8.6',
    name: 'Lantai keramik 40x40',
    nameEn: 'Ceramic floor 40x40',
    unit: 'm2',
    trade: 'tiler',
    labour: { helper: 0.1538, tradesperson: 0.0769, lead: 0.0077, foreman: 0.0026 },
    materials: { floorTile40: 6.563, cement: 13.632, grout: 1.5, sand: 0.027 },
  },
  floorTile60: {
    item: '3.9.4.3',
    name: 'Lantai granit (homogeneous tile) 60x60',
    nameEn: 'Porcelain floor 60x60',
    unit: 'm2',
    trade: 'tiler',
    labour: { helper: 0.25, tradesperson: 0.0833, lead: 0.0083, foreman: 0.0028 },
    materials: { porcelainTile60: 2.917, cement: 13.632, grout: 1.5, sand: 0.027 },
  },
  wallTile20: {
    item: '3.10.1.4',
    name: 'Dinding keramik 20x20',
    nameEn: 'Ceramic wall 20x20',
    unit: 'm2',
    trade: 'tiler',
    labour: { helper: 0.4, tradesperson: 0.2, lead: 0.02, foreman: 0.007 },
    materials: { wallTile20: 26, cement: 9.3, sand: 0.018, grout: 1.94 },
  },
  paintNew: {
    item: '3.8.10.1',
    name: 'Cat tembok baru interior (dasar + 2 lapis)',
    nameEn: 'Paint new interior wall (primer + 2 coats)',
    unit: 'm2',
    trade: 'painter',
    labour: { helper: 0.0667, tradesperson: 0.0667, lead: 0.0067, foreman: 0.0022 },
    materials: { primer: 0.1, interiorPaint: 0.26 },
  },
  paintNewExterior: {
    item: '3.8.10.2',
    name: 'Cat tembok baru eksterior (dasar + 2 lapis)',
    nameEn: 'Paint new exterior wall (primer + 2 coats)',
    unit: 'm2',
    trade: 'painter',
    labour: { helper: 0.0769, tradesperson: 0.0769, lead: 0.0077, foreman: 0.0026 },
    materials: { primer: 0.1, exteriorPaint: 0.26 },
  },
  repaint: {
    item: '3.8.11.1',
    name: 'Cat ulang tembok interior (dasar + 2 lapis)',
    nameEn: 'Repaint interior wall (primer + 2 coats)',
    unit: 'm2',
    trade: 'painter',
    labour: { helper: 0.05, tradesperson: 0.05, lead: 0.005, foreman: 0.0017 },
    materials: { primer: 0.12, interiorPaint: 0.18 },
  },
  gypsumCeiling: {
    item: '3.5.2.1',
    name: 'Plafon gypsum 9 mm (tanpa rangka)',
    nameEn: 'Gypsum ceiling, 9 mm (boards only)',
    unit: 'm2',
    trade: 'carpenter',
    labour: { helper: 0.1, tradesperson: 0.05, lead: 0.005, foreman: 0.0017 },
    materials: { gypsumBoard: 0.364, screws: 0.11 },
  },
  ceilingFrame: {
    item: '3.5.3.1',
    name: 'Rangka plafon hollow 40x40, modul 60x60',
    nameEn: 'Steel hollow ceiling frame',
    unit: 'm2',
    trade: 'metalworker',
    labour: { helper: 0.35, tradesperson: 0.35, lead: 0.035, foreman: 0.0117 },
    materials: { hollowFrame: 4, weldingRod: 0.05 },
  },
  clayRoof: {
    item: '3.1.1.1',
    name: 'Atap genteng palentong kecil (tanpa rangka)',
    nameEn: 'Clay roof tiles (tiles only)',
    unit: 'm2',
    trade: 'carpenter',
    labour: { helper: 0.15, tradesperson: 0.075, lead: 0.0075, foreman: 0.0025 },
    materials: { clayRoofTile: 25 },
  },
  waterproofing: {
    item: '3.4.4',
    name: 'Waterproofing akrilik',
    nameEn: 'Acrylic waterproofing',
    unit: 'm2',
    trade: 'painter',
    labour: { helper: 0.1, tradesperson: 0.1, lead: 0.01, foreman: 0.0033 },
    materials: { waterproofing: 1.389 },
  },
  pvcPipeHalf: {
    item: '6.4.1.1',
    name: 'Pipa PVC AW 1/2"',
    nameEn: 'PVC water pipe 1/2"',
    unit: 'm',
    trade: 'plumber',
    labour: { helper: 0.017, tradesperson: 0.028, lead: 0.003, foreman: 0.001 },
    materials: { pvcPipeHalf: 1.45 },
  },
  pvcPipeThreeQuarter: {
    item: '6.4.1.2',
    name: 'Pipa PVC AW 3/4"',
    nameEn: 'PVC water pipe 3/4"',
    unit: 'm',
    trade: 'plumber',
    labour: { helper: 0.024, tradesperson: 0.04, lead: 0.004, foreman: 0.001 },
    materials: { pvcPipeThreeQuarter: 1.45 },
  },
  lightPoint: {
    item: '5.3.1.1',
    name: 'Instalasi titik lampu (hanya jalur kabel)',
    nameEn: 'Light point (wiring only)',
    unit: 'titik',
    trade: 'electrician',
    labour: { helper: 0.19, tradesperson: 0.318, lead: 0.032, foreman: 0.011 },
    materials: {
      cable: 8.8,
      conduit: 8.8,
      junctionBox: 1,
      conduitSocket: 5,
      conduitClamp: 10,
      wallPlug: 15,
      flexibleConduit: 1,
      conduitElbow: 4,
      insulatingTape: 0.5,
      wireNut: 4,
    },
  },
  socketPoint: {
    item: '5.1.5.13',
    name: 'Instalasi titik stop kontak (hanya jalur kabel)',
    nameEn: 'Socket point (wiring only)',
    unit: 'titik',
    trade: 'electrician',
    labour: { helper: 0.205, tradesperson: 0.342, lead: 0.034, foreman: 0.011 },
    materials: {
      cable: 14.3,
      conduit: 14.3,
      junctionBox: 1,
      conduitSocket: 8,
      conduitClamp: 8,
      wallPlug: 12,
      conduitElbow: 4,
      insulatingTape: 0.5,
      wireNut: 4,
    },
  },
  toiletSitting: {
    item: '3.18.3.1',
    name: 'Pasang kloset duduk',
    nameEn: 'Install sitting toilet',
    unit: 'buah',
    trade: 'plumber',
    labour: { helper: 0.5, tradesperson: 1.2, lead: 0.12, foreman: 0.04 },
    materials: { sittingToilet: 1, flexibleHose: 1 },
  },
  demolishBrick: {
    item: '1.6.7',
    name: 'Bongkar pasangan bata (manual)',
    nameEn: 'Demolish brickwork by hand',
    unit: 'm3',
    trade: 'labourer',
    labour: { helper: 0.3, tradesperson: 0, lead: 0, foreman: 0.03 },
    materials: {},
  },
} satisfies Record<string, WorkNorm>;

export type WorkNormId = keyof typeof norms;

export const workNorms: Readonly<Record<WorkNormId, WorkNorm>> = norms;

export const workNormIds = Object.keys(norms) as WorkNormId[];
