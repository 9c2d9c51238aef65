import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { watchDevice } from '@store/device/deviceThunks';
import type { Runtime } from '@store/runtime';

/** Tells the store of the app's comings and goings, until stopped. */
const followApp = (store: Runtime['store']) => {
  const device = store.dispatch(watchDevice());
  // iOS mounts the screens for a background refresh too, which must take no fix.
  device.setActive(AppState.currentState !== 'background');
  const appState = AppState.addEventListener('change', (status) => {
    if (status === 'active' || status === 'background')
      device.setActive(status === 'active');
  });
  return () => {
    appState.remove();
    device.stop();
  };
};

/** True once the records and the last weather are in the store. */
export const useOpenedApp = ({ store, ready }: Runtime) => {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const following = ready.then(() => {
      const stop = followApp(store);
      setReady(true);
      return stop;
    });
    return () => {
      void following.then((stop) => stop());
    };
  }, [store, ready]);
  return isReady;
};
