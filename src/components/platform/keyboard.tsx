import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardProvider as ControllerProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import type { KeyboardAvoiderProps, KeyboardProviderProps, KeyboardScrollViewProps } from './types';
import { useFieldInView } from './useFieldInView';

export function KeyboardProvider({ children }: KeyboardProviderProps): ReactElement {
  return <ControllerProvider>{children}</ControllerProvider>;
}

/** Fills its parent and shrinks as the keyboard opens. Nothing else makes room for the keyboard. */
export function KeyboardAvoider({ children, homeBar }: KeyboardAvoiderProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-homeBar}
      style={styles.fill}
      // Focus in a dialog must not scroll the screen that it is written in.
      onFocus={(event) => event.stopPropagation()}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/**
 * For use inside a `KeyboardAvoider`. It keeps the focused field in view, and lets a button be
 * pressed with the keyboard open. The library's own would add the keyboard's height a second time.
 */
export function KeyboardScrollView(props: KeyboardScrollViewProps): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...useFieldInView(props)} />;
}

/** How much of the window's bottom the keyboard covers. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
