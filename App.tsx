import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { KeyboardProvider } from './src/components/platform/keyboard';
import { ThemeProvider } from './src/components/theme';
import { ToastProvider } from './src/components/ui';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeProvider>
          <ToastProvider>
            <RootNavigator />
          </ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
