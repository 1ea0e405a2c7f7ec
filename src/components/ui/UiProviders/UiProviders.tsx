import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppTheme } from '../../../theme';
import { OverlayHost } from '../OverlayHost/OverlayHost';
import { ToastHost } from '../Toast/ToastHost';

/** Mount this below every provider whose context the content of a sheet reads. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  const { colorScheme } = useAppTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
          <OverlayHost topLayer={<ToastHost />}>{children}</OverlayHost>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
