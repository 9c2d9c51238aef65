import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Formatter } from '@domain/wording/formatter';
import type { AppDispatch, RootState } from '@store/state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useBuild = () => useAppSelector((state) => state.build);
export const useOnline = () => useAppSelector((state) => state.device.online);

// Nearly every component reads it, and a subscription each would slow every action.
export const FormatContext = createContext<Formatter | null>(null);

/** Texts, numbers and times in the user's language and units. */
export const useFormat = () => {
  const format = use(FormatContext);
  if (!format) throw new Error('Texts need the app’s formatter around them');
  return format;
};
