export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.1 },
  subtitle: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: 0 },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400', letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400', letterSpacing: 0.1 },
} as const;

/** How far text grows where its room is fixed: a tab's label, a badge on an icon. */
export const confinedTextScale = 1.3;

export type TextVariant = keyof typeof typography;
