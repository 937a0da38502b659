import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fullRadius, spacing, useTheme, type Tone } from '../theme';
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
      <Text
        variant="confined"
        bold
        tabular

        style={{ color: onMain }}
      >
        {count > largestShown ? `${largestShown}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: fullRadius,
  },
});
