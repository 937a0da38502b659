import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface Props extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The base of everything that can be pressed: a button, unless given another role. */
export function Touchable({ children, onPress, role = 'button', ...rest }: Props): ReactElement {
  return (
    // The press event is held back, so that `onPress={refetch}` does not pass it on as options.
    <TouchableRipple {...rest} borderless role={role} onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
