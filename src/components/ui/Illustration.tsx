import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fullRadius, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

const bricks = [
  { left: 0, bottom: 4 },
  { left: 22, bottom: 4 },
  { left: 11, bottom: 15 },
];

/** An icon in an arched doorway, between a stack of bricks and a seedling. */
export function Illustration({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const { tones, hairline } = useTheme();
  return (
    <View aria-hidden style={styles.scene}>
      <View style={[styles.arch, { backgroundColor: tones[tone].soft }]}>
        <Icon name={icon} size={52} tone={tone} />
      </View>
      {bricks.map((place) => (
        <View
          key={place.left}
          style={[styles.brick, place, { backgroundColor: tones.primary.main }]}
        />
      ))}
      <View style={styles.plant}>
        <Icon name="sprout" size={34} tone="trust" />
      </View>
      <View style={[styles.floor, { backgroundColor: hairline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: 176, alignItems: 'center' },
  arch: {
    width: 104,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 12,
    borderTopLeftRadius: 52,
    borderTopRightRadius: 52,
  },
  brick: { position: 'absolute', width: 20, height: 9, marginLeft: 8, borderRadius: 2 },
  plant: { position: 'absolute', right: 14, bottom: 0 },
  floor: { alignSelf: 'stretch', height: 3, borderRadius: fullRadius },
});
