import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles, radius } from '../theme';
import { lightPalette } from '../theme/palette';
import { Icon } from '../ui/Icon';

const pinSize = 48;
// The glyph's tip is 22/24 of the way down its box.
const lift = pinSize * (22 / 24 - 1 / 2);

/** A map under a pin that stays put, with its tip on the centre. Maps stay light in dark mode. */
export function PinFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.pin]}>
        <Icon name="map-marker" size={pinSize} color={lightPalette.tones.primary.main} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ hairline }) => ({
  frame: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: hairline,
    backgroundColor: lightPalette.tones.neutral.soft,
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: lift * 2,
    pointerEvents: 'none',
  },
}));
