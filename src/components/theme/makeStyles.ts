import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Makes a hook for styles that depend on the theme. Each sheet is built when first drawn. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  describe: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const sheets: { light?: Readonly<Styles>; dark?: Readonly<Styles> } = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.dark ? 'dark' : 'light'] ??= StyleSheet.create(describe(theme)));
  };
}
