export { makeStyles } from './makeStyles';
export { columnWidth, fullRadius, radius, spacing, touchTarget, type Space } from './metrics';
export { brand, sceneColors, type Tone } from './palette';
export { ThemeProvider, useNavigationTheme, useTheme } from './ThemeProvider';
export type { Theme } from './themes';
export { confinedTextScale, typography, type TextVariant } from './typography';
export { useIsWide } from './useIsWide';
export { useHasLargeText, useTextScale } from './useTextScale';
