export type Tone =
  'neutral' | 'primary' | 'trust' | 'premium' | 'info' | 'success' | 'warning' | 'error';

export interface ToneColors {
  /** Text and icons on the ground, a surface or `soft`; also a solid fill. */
  main: string;
  /** Text on a solid fill of `main`. */
  onMain: string;
  /** A tinted background. */
  soft: string;
  /** Running text on `soft`. */
  onSoft: string;
}

export interface Palette {
  ground: string;
  surface: string;
  ink: string;
  quietInk: string;
  hairline: string;
  /** The edge of a field or control, which must stand out more than a hairline. */
  outline: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

export const lightPalette: Palette = {
  ground: '#FBF6F0',
  surface: '#FFFFFF',
  ink: '#2A1F1A',
  quietInk: '#6A5A52',
  hairline: '#E9DED4',
  outline: '#988479',
  scrim: 'rgba(25, 20, 18, 0.55)',
  tones: {
    neutral: { main: '#6A5A52', onMain: '#FFFFFF', soft: '#F1E8DF', onSoft: '#2A1F1A' },
    primary: { main: '#B0431F', onMain: '#FFFFFF', soft: '#FCE7DC', onSoft: '#5C1E08' },
    trust: { main: '#0B5F5B', onMain: '#FFFFFF', soft: '#DCEFEB', onSoft: '#073B38' },
    premium: { main: '#785900', onMain: '#FFFFFF', soft: '#FAEDC4', onSoft: '#453300' },
    info: { main: '#2B5A87', onMain: '#FFFFFF', soft: '#E2ECF5', onSoft: '#173550' },
    success: { main: '#2C6630', onMain: '#FFFFFF', soft: '#E1F0DC', onSoft: '#183D1B' },
    warning: { main: '#914A00', onMain: '#FFFFFF', soft: '#FFE9CF', onSoft: '#542B00' },
    error: { main: '#B3202C', onMain: '#FFFFFF', soft: '#FCE4E4', onSoft: '#66111A' },
  },
};

export const darkPalette: Palette = {
  ground: '#191412',
  surface: '#251E1B',
  ink: '#F1E6E0',
  quietInk: '#C9B8AF',
  hairline: '#3D332E',
  outline: '#8C7B72',
  scrim: 'rgba(0, 0, 0, 0.7)',
  tones: {
    neutral: { main: '#C9B8AF', onMain: '#191412', soft: '#362C28', onSoft: '#F1E6E0' },
    primary: { main: '#FFB59B', onMain: '#4F1803', soft: '#4D2617', onSoft: '#FFDBCF' },
    trust: { main: '#7FD6CE', onMain: '#00322F', soft: '#143B38', onSoft: '#C4F0EB' },
    premium: { main: '#F0C24B', onMain: '#382900', soft: '#3F3210', onSoft: '#FBE7AE' },
    info: { main: '#A3C9F0', onMain: '#0D2C49', soft: '#1F3345', onSoft: '#D6E7F8' },
    success: { main: '#9CD49A', onMain: '#0E3312', soft: '#213822', onSoft: '#D0EECB' },
    warning: { main: '#FFB870', onMain: '#452300', soft: '#452C12', onSoft: '#FFE0BF' },
    error: { main: '#FF9CA6', onMain: '#5C0A14', soft: '#4D1F22', onSoft: '#FFDADA' },
  },
};

/** The logo keeps its colours in light and dark. */
export const brand = {
  clay: lightPalette.tones.primary.main,
  lime: lightPalette.ground,
  glaze: darkPalette.tones.trust.main,
};

/** The pictures on Sign in and Home. In the dark it is evening, and the lamps are lit. */
export const sceneColors = {
  day: {
    sun: '#F5A65B',
    haze: '#FFF8F2',
    wall: '#FFFDF9',
    shade: '#EBD9C8',
    roof: '#B0431F',
    brick: '#D2764F',
    door: '#0B5F5B',
    glass: '#CDE9E4',
    leaf: '#5E9C6B',
    deepLeaf: '#33785A',
    wood: '#7A4B31',
    soil: '#DFAE92',
    steel: '#9DB0B8',
    deepSteel: '#5B727D',
    water: '#3F93CF',
    white: '#FFFFFF',
    cream: '#EBD9C8',
    teal: '#0B5F5B',
    amber: '#F5A65B',
  },
  night: {
    sun: '#FFE0BF',
    haze: '#6B3A26',
    wall: '#C9B2A3',
    shade: '#A88F80',
    roof: '#C8552D',
    brick: '#A85A3A',
    door: '#0B4744',
    glass: '#FFC582',
    leaf: '#3F7350',
    deepLeaf: '#2A5A44',
    wood: '#8A5A3E',
    soil: '#2F1A11',
    steel: '#93A3AA',
    deepSteel: '#62757E',
    water: '#6DB4E6',
    white: '#EADDD2',
    cream: '#C4AC9B',
    teal: '#2A8780',
    amber: '#EBA766',
  },
};
