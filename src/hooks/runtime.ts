import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Runtime } from '@store/runtime';
import { selectFormatter } from '@store/settings/selectors';
import type { AppDispatch, RootState } from '@store/state';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = () => {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('The app is not inside its providers');
  return runtime;
};

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useNow = () => useAppSelector((state) => state.device.now);
export const useOnline = () => useAppSelector((state) => state.device.online);

/** Texts, numbers and times in the user's language and units. */
export const useFormat = () => useAppSelector(selectFormatter);
