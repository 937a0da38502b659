import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { radius } from './metrics';
import { darkPalette, lightPalette, type Palette } from './palette';

export interface Theme extends Palette {
  dark: boolean;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

// Paper asks browsers for Roboto; phones already get their own font.
const fonts = configureFonts({
  config: Platform.select({ web: { fontFamily: 'System' }, default: {} }),
});

function paperTheme(palette: Palette, base: MD3Theme): MD3Theme {
  const { primary, trust, premium, error, neutral } = palette.tones;
  const { surface } = palette;
  return {
    ...base,
    fonts,
    // Paper multiplies this by three for cards.
    roundness: radius / 3,
    colors: {
      ...base.colors,
      primary: primary.main,
      onPrimary: primary.onMain,
      primaryContainer: primary.soft,
      onPrimaryContainer: primary.onSoft,
      secondary: trust.main,
      onSecondary: trust.onMain,
      secondaryContainer: trust.soft,
      onSecondaryContainer: trust.onSoft,
      tertiary: premium.main,
      onTertiary: premium.onMain,
      tertiaryContainer: premium.soft,
      onTertiaryContainer: premium.onSoft,
      error: error.main,
      onError: error.onMain,
      errorContainer: error.soft,
      onErrorContainer: error.onSoft,
      background: palette.ground,
      onBackground: palette.ink,
      surface,
      onSurface: palette.ink,
      surfaceVariant: neutral.soft,
      onSurfaceVariant: palette.quietInk,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      inverseSurface: palette.ink,
      inverseOnSurface: palette.ground,
      inversePrimary: primary.soft,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createTheme(palette: Palette, base: MD3Theme): Theme {
  return {
    ...palette,
    dark: base.dark,
    paper: paperTheme(palette, base),
    navigation: {
      dark: base.dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: palette.tones.primary.main,
        background: palette.ground,
        card: palette.surface,
        text: palette.ink,
        border: palette.hairline,
        notification: palette.tones.primary.main,
      },
    },
  };
}

export const lightTheme = createTheme(lightPalette, MD3LightTheme);
export const darkTheme = createTheme(darkPalette, MD3DarkTheme);
