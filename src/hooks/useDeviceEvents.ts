import { useEffect } from 'react';
import { AppState } from 'react-native';
import { CLOCK_TICK } from '@config/limits';
import { deviceChanged } from '@store/device/deviceSlice';
import { readDevice } from '@store/device/deviceThunks';
import { relocate } from '@store/location/locationThunks';
import { useRuntime } from './runtime';

/** Feeds the store the clock, connectivity and the app's comings and goings. */
export const useDeviceEvents = () => {
  const { store, platform, syncRecords } = useRuntime();

  useEffect(() => {
    const resume = async () => {
      await store.dispatch(readDevice());
      store.dispatch(deviceChanged({ active: true }));
      await syncRecords();
      await store.dispatch(relocate());
    };
    const suspend = () => store.dispatch(deviceChanged({ active: false }));
    // iOS mounts the screens for a background refresh too, which must take no fix.
    if (AppState.currentState === 'background') suspend();
    else void resume();

    const ticker = setInterval(() => {
      if (store.getState().device.active) {
        store.dispatch(deviceChanged({ now: Date.now() }));
      }
    }, CLOCK_TICK);
    const appState = AppState.addEventListener('change', (status) => {
      if (status === 'active') void resume();
      if (status === 'background') suspend();
    });
    const stopListening = platform.connectivity.onChange((online) =>
      store.dispatch(deviceChanged({ online }))
    );
    return () => {
      clearInterval(ticker);
      appState.remove();
      stopListening();
    };
  }, [store, platform, syncRecords]);
};
