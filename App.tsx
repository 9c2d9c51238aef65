import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { layout } from '@components/common/layout';
import { Toasts } from '@components/common/Toasts';
import { RuntimeContext } from '@hooks/runtime';
import { useAppTheme } from '@hooks/useAppTheme';
import { useDeviceEvents } from '@hooks/useDeviceEvents';
import { useUpkeep } from '@hooks/useUpkeep';
import { RootNavigator } from '@navigators/RootNavigator';
import { deviceChanged } from '@store/device/deviceSlice';
import type { Runtime } from '@store/runtime';

/** Apart from the screens, so that its frequent updates redraw nothing. */
const Upkeep = () => {
  useDeviceEvents();
  useUpkeep();
  return null;
};

const ThemedApp = () => (
  <ThemeProvider theme={useAppTheme()}>
    <RootNavigator />
    <Toasts />
  </ThemeProvider>
);

export const App = ({ runtime }: { runtime: Runtime }) => {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // The runtime may have been started hours ago, by the background task.
    void runtime.ready.then(() => {
      runtime.store.dispatch(deviceChanged({ now: Date.now() }));
      setReady(true);
    });
  }, [runtime]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <ThemedApp />
            <Upkeep />
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
