import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './Icon';

export function Logo({ size = 56 }: { size?: number }): ReactElement {
  const { main, onMain } = useTheme().tones.primary;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: main,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name="home-variant" size={size * 0.7} color={onMain} />
    </View>
  );
}
