import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fullRadius, useTheme, type Tone } from '../theme';
import { Icon, Text } from '../ui';

interface Props {
  /** Null while nobody has taken the other side of the chat. */
  name: string | null;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'trust', size = 44 }: Props): ReactElement {
  const { soft } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { minWidth: size, minHeight: size, backgroundColor: soft }]}
    >
      {name === null ? (
        <Icon name="forum-outline" tone={tone} />
      ) : (
        <Text variant={size > 44 ? 'headline' : 'subtitle'} tone={tone} numberOfLines={1}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

function initialsOf(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase()).join('');
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: fullRadius,
  },
});
