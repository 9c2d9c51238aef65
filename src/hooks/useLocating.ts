import {
  followMyLocation,
  openLocationSettings,
} from '@store/location/locationThunks';
import { useAppDispatch, useAppSelector, useRuntime } from './runtime';

export const useLocating = () => {
  const dispatch = useAppDispatch();
  const locating = useAppSelector((state) => state.locating);
  const { problem } = locating;
  const canOpenSettings = useRuntime().platform.location.openSettings !== null;
  return {
    ...locating,
    follow: () => dispatch(followMyLocation()),
    /** Set where system settings are the next step. */
    openSettings:
      canOpenSettings && (problem === 'off' || problem === 'blocked')
        ? () => dispatch(openLocationSettings(problem))
        : null,
  };
};
