import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { selectWatches, selectWidgetPlace } from '@store/places/selectors';
import { selectResource } from '@store/resources/selectors';
import type { RootState } from '@store/state';
import { useAppSelector, useRuntime } from './runtime';

const selectTriggers = (state: RootState) => {
  const place = selectWidgetPlace(state);
  return [
    state.device,
    state.settings,
    selectWatches(state),
    place,
    selectResource(state, 'warnings', null).fetchedAt,
    place && selectResource(state, 'forecast', place.code).fetchedAt,
    place && selectResource(state, 'readings', place).fetchedAt,
  ];
};

/** Keeps notifications and the widget in step while the app is open. */
export const useUpkeep = () => {
  const { keepUp } = useRuntime();
  const triggers = useAppSelector(selectTriggers, shallowEqual);
  useEffect(() => {
    void keepUp();
  }, [keepUp, triggers]);
};
