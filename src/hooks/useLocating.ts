import {
  followMyLocation,
  openLocationSettings,
} from '@store/location/locationThunks';
import { useAppDispatch, useAppSelector, useBuild } from './store';

export const useLocating = () => {
  const dispatch = useAppDispatch();
  const locating = useAppSelector((state) => state.locating);
  const { problem } = locating;
  const canOpenSettings = useBuild().opensSettings;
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
