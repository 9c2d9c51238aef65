import { createSelector } from '@reduxjs/toolkit';
import { createFormatter } from '@domain/wording/formatter';
import type { RootState } from '../state';

export const selectFormatter = createSelector(
  (state: RootState) => state.device.language,
  (state: RootState) => state.settings.windUnit,
  createFormatter
);
