import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import type { AccessibilityProps, StyleProp, View, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<ComponentRef<typeof View>>;
}

/** The base of everything that can be pressed: a button, unless given another role. */
export function Touchable({
  children,
  onPress,
  role = 'button',
  ref,
  ...rest
}: Props): ReactElement {
  // Paper's types name the component here, where React Native hands over its instance.
  const rippleRef = ref as Ref<typeof View>;
  return (
    // The press event is held back, so that `onPress={refetch}` does not pass it on as options.
    <TouchableRipple {...rest} ref={rippleRef} borderless role={role} onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
