import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { i18n } from '@i18n/index';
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

/** For a component that shows texts but no values. */
export const useText = () => {
  const lng = useAppSelector((state) => state.device.language);
  return useTranslation(undefined, { i18n, lng }).t;
};
