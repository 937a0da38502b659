import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** A full fill, for a tile that sits on a card of the same tone. */
  solid?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 44, solid }: Props): ReactElement {
  const { main, onMain, soft } = useTheme().tones[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: solid ? main : soft }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={solid ? onMain : main} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius },
});
