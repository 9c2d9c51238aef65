import { selectHour, selectToday } from '@store/device/selectors';
import { useAppSelector } from './store';

/** Redraws only when what is read from the minute's clock changes. */
export const useClock = <
  T extends string | number | boolean | null | undefined,
>(
  read: (now: number) => T
) => useAppSelector((state) => read(state.device.now));

/** A `now` that moves once an hour, as weather and the naming of days do. */
export const useHour = () => useAppSelector(selectHour);

export const useToday = () => useAppSelector(selectToday);
