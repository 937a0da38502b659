import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fullRadius, useTheme, type Tone } from '../theme';
import { Icon, Text } from '../ui';

interface Props {
  /** Null while nobody has taken the other side of the chat. */
  name: string | null;
  tone?: Tone;
}

export function Avatar({ name, tone = 'trust' }: Props): ReactElement {
  const { soft } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: soft }]}>
      {name === null ? (
        <Icon name="forum-outline" tone={tone} />
      ) : (
        <Text variant="subtitle" tone={tone} numberOfLines={1}>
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
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: fullRadius,
  },
});
