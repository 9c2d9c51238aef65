import { createSelector } from '@reduxjs/toolkit';
import { dateOf, startOfHour } from '@utils/clock';
import type { RootState } from '../state';

/** Just past the hour, so that what turns on the hour has turned. */
export const selectHour = (state: RootState) =>
  startOfHour(state.device.now) + 1;

export const selectToday = createSelector(selectHour, dateOf);
