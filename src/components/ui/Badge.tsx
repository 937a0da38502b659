import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fullRadius, useTheme, type Tone } from '../theme';
import { Text } from './Text';

const largestShown = 99;

/** A count of things waiting. Draws nothing at zero. */
export function Badge({
  count,
  tone = 'primary',
}: {
  count: number;
  tone?: Tone;
}): ReactElement | null {
  const { main, onMain } = useTheme().tones[tone];
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: main }]}>
      <Text variant="caption" bold tabular style={{ color: onMain }}>
        {count > largestShown ? `${largestShown}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: fullRadius,
  },
});
