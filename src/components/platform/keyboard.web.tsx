import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { KeyboardAvoiderProps, KeyboardProviderProps, KeyboardScrollViewProps } from './types';

// A browser makes room for its keyboard itself.

export function KeyboardProvider({ children }: KeyboardProviderProps): ReactElement {
  return <>{children}</>;
}

export function KeyboardAvoider({ children }: KeyboardAvoiderProps): ReactElement {
  return <View style={{ flex: 1 }}>{children}</View>;
}

export function KeyboardScrollView(props: KeyboardScrollViewProps): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

export const useKeyboardHeight = (): number => 0;
