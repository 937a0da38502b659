import type { ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider as ControllerProvider,
} from 'react-native-keyboard-controller';
import type { KeyboardAvoiderProps, KeyboardProviderProps, KeyboardScrollViewProps } from './types';

// Room under the focused field for its error and for a bottom bar that rides on the keyboard.
const roomBelowField = 120;

export function KeyboardProvider({ children }: KeyboardProviderProps): ReactElement {
  return <ControllerProvider>{children}</ControllerProvider>;
}

/** Fills its parent and shrinks as the keyboard opens, so that its last child stays in view. */
export function KeyboardAvoider({ children, style }: KeyboardAvoiderProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={[{ flex: 1 }, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls the focused field into view, and lets a button be pressed with the keyboard open. */
export function KeyboardScrollView(props: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={roomBelowField}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
