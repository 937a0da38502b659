import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useTheme } from './ThemeProvider';
import { darkTheme, lightTheme, type Theme } from './themes';

/** Makes a hook for styles that depend on the theme. Both sheets are built once, never per render. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  describe: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const light = StyleSheet.create(describe(lightTheme));
  const dark = StyleSheet.create(describe(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
