import { RADAR_FRAME_COUNT, RADAR_INTERVAL } from '@config/limits';
import { range } from '@utils/lists';

// The newest frames lag, so more times are tried than frames are shown.
const SPARE_FRAMES = 8;

export const latestRadarTime = (now: number) =>
  Math.floor(now / RADAR_INTERVAL) * RADAR_INTERVAL;

/** The times that recent frames would have, newest first. */
export const radarTimes = (now: number) =>
  range(RADAR_FRAME_COUNT + SPARE_FRAMES).map(
    (back) => latestRadarTime(now) - back * RADAR_INTERVAL
  );
