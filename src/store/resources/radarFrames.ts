import type { RadarFrame } from '@domain/model';
import type { Thunk } from '../state';

/** Frames are not cached here: the map page loads and holds the images. */
export const radarFrames =
  (now: number): Thunk<RadarFrame[]> =>
  (_dispatch, _getState, { client }) =>
    client.radarFrames(now);
