import type { TextStyle } from 'react-native';

import { appliedTextScale } from '../../utils/device/textScale';

/** How far text grows where its room is fixed. */
export const confinedTextScale = 1.3;

interface Face extends Pick<TextStyle, 'fontWeight' | 'letterSpacing'> {
  fontSize: number;
  lineHeight: number;
}

function sized(face: Face, scale = appliedTextScale): Face {
  return { ...face, fontSize: face.fontSize * scale, lineHeight: face.lineHeight * scale };
}

const caption: Face = { fontSize: 12, lineHeight: 16, fontWeight: '400', letterSpacing: 0.1 };

export const typography = {
  display: sized({ fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 }),
  headline: sized({ fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 }),
  title: sized({ fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.1 }),
  subtitle: sized({ fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: 0 }),
  body: sized({ fontSize: 16, lineHeight: 23, fontWeight: '400', letterSpacing: 0 }),
  label: sized({ fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: 0 }),
  small: sized({ fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: 0 }),
  caption: sized(caption),
  /** A caption whose room is fixed: a tab's label, a badge on an icon. */
  confined: sized(caption, Math.min(appliedTextScale, confinedTextScale)),
};

export type TextVariant = keyof typeof typography;
