import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { fullRadius, touchTarget, useTheme, type Tone } from '../theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
  /** A count in the corner. Say it in `label` too. */
  badge?: number;
  testID?: string;
  ref?: Ref<ComponentRef<typeof View>>;
}

export function IconButton({ icon, label, tone, filled, badge = 0, ...rest }: Props): ReactElement {
  const theme = useTheme();
  const { main, onMain } = theme.tones[tone ?? 'primary'];
  const plainColor = tone ? main : theme.ink;
  return (
    <View>
      <Touchable
        {...rest}
        aria-label={label}
        style={[
          styles.button,
          filled && { backgroundColor: main },
          rest.disabled && styles.disabled,
        ]}
      >
        <Icon name={icon} color={filled ? onMain : plainColor} />
      </Touchable>
      {badge > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge count={badge} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: fullRadius,
  },
  disabled: { opacity: 0.38 },
  badge: { position: 'absolute', top: 2, left: touchTarget / 2 + 2, pointerEvents: 'none' },
});
