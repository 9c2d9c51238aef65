import { useDispatch, useSelector } from 'react-redux';
import { selectFormatter } from '@store/settings/selectors';
import type { AppDispatch, RootState } from '@store/state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useBuild = () => useAppSelector((state) => state.build);
export const useOnline = () => useAppSelector((state) => state.device.online);

/** Texts, numbers and times in the user's language and units. */
export const useFormat = () => useAppSelector(selectFormatter);
