/** The trades and materials that the work norms name. The catalogue links its own entries to them. */
export const normTrades = [
  'mason',
  'tiler',
  'painter',
  'carpenter',
  'metalworker',
  'roofer',
  'plumber',
  'electrician',
  'labourer',
] as const;
export type NormTrade = (typeof normTrades)[number];

export interface NormMaterial {
  name: string;
  nameEn: string;
  unit: 'buah' | 'kg' | 'lembar' | 'liter' | 'm' | 'm2' | 'm3' | 'unit';
}

// The English names are model-labelled.
export const normMaterials = {
  redBrick: { name: 'Bata merah', nameEn: 'Red brick', unit: 'buah' },
  cement: { name: 'Semen portland', nameEn: 'Portland cement', unit: 'kg' },
  sand: { name: 'Pasir pasang', nameEn: 'Masonry sand', unit: 'm3' },
  lightBlock: { name: 'Bata ringan 10 cm', nameEn: 'Lightweight block, 10 cm', unit: 'buah' },
  blockMortar: {
    name: 'Mortar perekat bata ringan',
    nameEn: 'Lightweight block mortar',
    unit: 'kg',
  },
  floorTile30: { name: 'Keramik lantai 30x30', nameEn: 'Floor tile 30x30', unit: 'buah' },
  floorTile40: { name: 'Keramik lantai 40x40', nameEn: 'Floor tile 40x40', unit: 'buah' },
  porcelainTile60: { name: 'Homogeneous tile 60x60', nameEn: 'Porcelain tile 60x60', unit: 'buah' },
  wallTile20: { name: 'Keramik dinding 20x20', nameEn: 'Wall tile 20x20', unit: 'buah' },
  grout: { name: 'Semen warna', nameEn: 'Tile grout', unit: 'kg' },
  primer: { name: 'Cat dasar tembok', nameEn: 'Wall primer', unit: 'kg' },
  interiorPaint: { name: 'Cat tembok interior', nameEn: 'Interior wall paint', unit: 'kg' },
  exteriorPaint: { name: 'Cat tembok eksterior', nameEn: 'Exterior wall paint', unit: 'kg' },
  gypsumBoard: { name: 'Papan gypsum 120x240', nameEn: 'Gypsum board 120x240', unit: 'lembar' },
  screws: { name: 'Paku sekrup', nameEn: 'Screws', unit: 'kg' },
  hollowFrame: { name: 'Rangka hollow 40x40', nameEn: 'Hollow steel section 40x40', unit: 'm' },
  weldingRod: { name: 'Kawat las listrik', nameEn: 'Welding rod', unit: 'kg' },
  clayRoofTile: { name: 'Genteng palentong kecil', nameEn: 'Small clay roof tile', unit: 'buah' },
  waterproofing: { name: 'Waterproofing akrilik', nameEn: 'Acrylic waterproofing', unit: 'kg' },
  pvcPipeHalf: { name: 'Pipa PVC AW 1/2"', nameEn: 'PVC pipe AW 1/2"', unit: 'm' },
  pvcPipeThreeQuarter: { name: 'Pipa PVC AW 3/4"', nameEn: 'PVC pipe AW 3/4"', unit: 'm' },
  cable: { name: 'Kabel NYM 3x2,5', nameEn: 'NYM cable 3x2.5', unit: 'm' },
  conduit: { name: 'Conduit 20 mm', nameEn: 'Conduit, 20 mm', unit: 'm' },
  junctionBox: { name: 'T dus', nameEn: 'Junction box', unit: 'buah' },
  conduitSocket: { name: 'Socket conduit 20 mm', nameEn: 'Conduit coupling, 20 mm', unit: 'buah' },
  conduitClamp: { name: 'Klem 20 mm', nameEn: 'Conduit clamp, 20 mm', unit: 'buah' },
  wallPlug: { name: 'Fischer S6 + sekrup', nameEn: 'Wall plug S6 with screw', unit: 'buah' },
  flexibleConduit: { name: 'Flexible conduit 20 mm', nameEn: 'Flexible conduit, 20 mm', unit: 'm' },
  conduitElbow: { name: 'Elbow conduit', nameEn: 'Conduit elbow', unit: 'buah' },
  insulatingTape: { name: 'Isolasi', nameEn: 'Insulating tape', unit: 'm' },
  wireNut: { name: 'Lasdop', nameEn: 'Wire nut', unit: 'buah' },
  sittingToilet: { name: 'Kloset duduk', nameEn: 'Sitting toilet', unit: 'unit' },
  flexibleHose: { name: 'Selang fleksibel', nameEn: 'Flexible hose', unit: 'unit' },
  stone: { name: 'Batu kali', nameEn: 'Footing stone', unit: 'm3' },
  formworkTimber: { name: 'Kayu bekisting (kelas III)', nameEn: 'Formwork timber', unit: 'm3' },
  nails: { name: 'Paku 5-12 cm', nameEn: 'Nails, 5-12 cm', unit: 'kg' },
  smallNails: { name: 'Paku 1-2,5 cm', nameEn: 'Small nails, 1-2.5 cm', unit: 'kg' },
  rebar: { name: 'Besi beton polos', nameEn: 'Plain rebar', unit: 'kg' },
  tieWire: { name: 'Kawat beton', nameEn: 'Tie wire', unit: 'kg' },
  concreteSand: { name: 'Pasir beton', nameEn: 'Concrete sand', unit: 'm3' },
  gravel: { name: 'Kerikil', nameEn: 'Gravel', unit: 'm3' },
  formworkOil: { name: 'Minyak bekisting', nameEn: 'Formwork oil', unit: 'liter' },
  floorTile25: {
    name: 'Keramik lantai kasar 25x25',
    nameEn: 'Non-slip floor tile 25x25',
    unit: 'buah',
  },
  cementWaterproofing: {
    name: 'Waterproofing semen',
    nameEn: 'Cement-based waterproofing',
    unit: 'kg',
  },
  ceilingPrimer: { name: 'Cat dasar plafon', nameEn: 'Ceiling primer', unit: 'kg' },
  ceilingPaint: { name: 'Cat plafon', nameEn: 'Ceiling paint', unit: 'kg' },
  cornice: { name: 'List gypsum', nameEn: 'Gypsum cornice', unit: 'm' },
  metalRoofSheet: { name: 'Atap metal lembaran', nameEn: 'Metal roof sheet', unit: 'm2' },
  concreteRoofTile: { name: 'Genteng beton', nameEn: 'Concrete roof tile', unit: 'buah' },
  concreteRidgeTile: { name: 'Nok genteng beton', nameEn: 'Concrete ridge tile', unit: 'buah' },
  gutter: { name: 'Talang seng 15 cm', nameEn: 'Zinc gutter, 15 cm', unit: 'm' },
  flatBar: { name: 'Besi strip', nameEn: 'Flat steel bar', unit: 'kg' },
  door70: { name: 'Pintu uPVC 70 cm', nameEn: 'uPVC door, 70 cm', unit: 'buah' },
  door80: { name: 'Pintu uPVC 80 cm', nameEn: 'uPVC door, 80 cm', unit: 'buah' },
  window: { name: 'Jendela uPVC 79x130', nameEn: 'uPVC window 79x130', unit: 'buah' },
  mortiseLock: { name: 'Kunci tanam', nameEn: 'Mortise lock', unit: 'buah' },
  drainPipe2: { name: 'Pipa PVC D 2"', nameEn: 'PVC waste pipe 2"', unit: 'm' },
  drainPipe4: { name: 'Pipa PVC D 4"', nameEn: 'PVC waste pipe 4"', unit: 'm' },
  tap: { name: 'Keran air 1/2"', nameEn: 'Water tap 1/2"', unit: 'buah' },
  sealTape: { name: 'Sealtape', nameEn: 'Thread seal tape', unit: 'buah' },
  showerSet: { name: 'Shower set', nameEn: 'Shower set', unit: 'unit' },
  floorDrain: { name: 'Floor drain', nameEn: 'Floor drain', unit: 'unit' },
  washbasin: { name: 'Wastafel', nameEn: 'Washbasin', unit: 'unit' },
  kitchenSink: { name: 'Bak cuci piring', nameEn: 'Kitchen sink', unit: 'unit' },
  sinkWaste: { name: 'Afur bak cuci piring', nameEn: 'Sink waste', unit: 'buah' },
  waterTank: { name: 'Toren 700 liter', nameEn: 'Water tank, 700 litres', unit: 'unit' },
  switch: { name: 'Saklar tunggal', nameEn: 'Single switch', unit: 'buah' },
  socket: { name: 'Stop kontak', nameEn: 'Wall socket', unit: 'buah' },
  downlight: { name: 'Downlight LED 9 W', nameEn: 'LED downlight, 9 W', unit: 'buah' },
  breakerBox: { name: 'Boks MCB', nameEn: 'Breaker box', unit: 'unit' },
} as const satisfies Record<string, NormMaterial>;

export type NormMaterialId = keyof typeof normMaterials;

export const normMaterialIds = Object.keys(normMaterials) as NormMaterialId[];
