import { languageFor } from '@domain/wording/language';
import type { Thunk } from '../state';
import { deviceChanged } from './deviceSlice';

/** Reads again what may have changed while the app was not looking. */
export const readDevice =
  (): Thunk =>
  async (dispatch, _getState, { platform }) => {
    const online = await platform.connectivity.isOnline().catch(() => true);
    dispatch(
      deviceChanged({
        online,
        now: Date.now(),
        language: languageFor(platform.languageTag()),
      })
    );
  };
