import { useId, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import type {
  AccessibilityProps,
  GestureResponderEvent,
  StyleProp,
  View,
  ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { isRepeatedTap } from '../platform/repeats';

interface Props extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<ComponentRef<typeof View>>;
}

let lastPressedId: string | undefined;

/** A double tap stays with what it began on, and never presses what has come up in its place. */
function isMeantFor(id: string, event: GestureResponderEvent): boolean {
  if (isRepeatedTap(event) && id !== lastPressedId) return false;
  lastPressedId = id;
  return true;
}

/** The base of everything that can be pressed: a button, unless given another role. */
export function Touchable({
  children,
  onPress,
  role = 'button',
  ref,
  ...rest
}: Props): ReactElement {
  const id = useId();
  // Paper's types name the component here, where React Native hands over its instance.
  const rippleRef = ref as Ref<typeof View>;
  return (
    // The press event is held back, so that `onPress={refetch}` does not pass it on as options.
    <TouchableRipple
      {...rest}
      ref={rippleRef}
      borderless
      role={role}
      onPress={(event) => {
        if (isMeantFor(id, event)) onPress();
      }}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
