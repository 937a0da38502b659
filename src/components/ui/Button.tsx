import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { whenEnterRests } from '../platform/repeats';
import { radius, spacing, touchTarget, useTheme, type Theme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { useWaitsForConnection } from './offline';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'tonal' | 'outlined' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  tone?: Tone;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. */
  needsConnection?: boolean;
  /**
   * Takes the keyboard's focus once, as soon as it can be pressed. `afterPause` waits until Enter
   * has been left alone, so that presses meant for the record before do not reach this one.
   */
  autoFocus?: boolean | 'afterPause';
  /** Narrower, for use inside a row or card. It keeps its full height. */
  compact?: boolean;
  /** For when the label alone is ambiguous, as with one "Remove" on each row. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Unlike Paper's button, its label wraps, so large text is never cut short. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  loading = false,
  disabled,
  needsConnection,
  autoFocus,
  compact,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const unavailable = useWaitsForConnection(needsConnection) || disabled === true;
  const { color, ...fill } = colorsOf(theme, variant, unavailable ? 'neutral' : tone);

  const ref = useRef<ComponentRef<typeof View>>(null);
  const hasFocused = useRef(false);
  useEffect(() => {
    if (!autoFocus || unavailable || hasFocused.current) return undefined;
    function focus(): void {
      hasFocused.current = true;
      ref.current?.focus();
    }
    return autoFocus === 'afterPause' ? whenEnterRests(focus) : focus();
  }, [autoFocus, unavailable]);

  return (
    <Touchable
      ref={ref}
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={unavailable || loading}
      onPress={onPress}
      testID={testID}
      style={[
        styles.button,
        (compact || variant === 'text') && styles.compact,
        fill,
        unavailable && styles.unavailable,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant={compact ? 'label' : 'subtitle'} align="center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

function colorsOf(
  theme: Theme,
  variant: Variant,
  tone: Tone,
): { color: string; backgroundColor?: string; borderColor?: string } {
  const { main, onMain, soft } = theme.tones[tone];
  switch (variant) {
    case 'filled':
      return tone === 'neutral'
        ? { color: main, backgroundColor: soft }
        : { color: onMain, backgroundColor: main };
    case 'tonal':
      return { color: main, backgroundColor: soft };
    case 'outlined':
      return { color: main, borderColor: theme.outline };
    case 'text':
      return { color: main };
  }
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { paddingHorizontal: spacing.md },
  unavailable: { opacity: 0.7 },
});
