import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { Toasts } from '@components/common/Toasts';
import { FormatContext, useAppSelector } from '@hooks/store';
import { useAppTheme } from '@hooks/useAppTheme';
import { useOpenedApp } from '@hooks/useOpenedApp';
import { RootNavigator } from '@navigators/RootNavigator';
import type { Runtime } from '@store/runtime';
import { selectFormatter } from '@store/settings/selectors';

const ThemedApp = () => (
  <ThemeProvider theme={useAppTheme()}>
    <FormatContext value={useAppSelector(selectFormatter)}>
      <RootNavigator />
      <Toasts />
    </FormatContext>
  </ThemeProvider>
);

export const App = ({ runtime }: { runtime: Runtime }) =>
  useOpenedApp(runtime) && (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={runtime.store}>
          <ThemedApp />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
