import { RADAR_FRAME_COUNT, RADAR_INTERVAL } from '@config/limits';
import { range } from '@utils/lists';

// The newest frames lag, so more times are tried than frames are shown.
const SPARE_FRAMES = 8;
export const RADAR_SLOTS = RADAR_FRAME_COUNT + SPARE_FRAMES;
/** Half an hour's worth: a longer lag is a fault. */
export const FRESH_RADAR_SLOTS = 6;

export const latestRadarTime = (now: number) =>
  Math.floor(now / RADAR_INTERVAL) * RADAR_INTERVAL;

const slotsBack = (time: number, now: number) =>
  (latestRadarTime(now) - time) / RADAR_INTERVAL;

/** The times that recent frames would have, newest first. */
export const radarTimes = (now: number) =>
  range(RADAR_SLOTS).map(
    (back) => latestRadarTime(now) - back * RADAR_INTERVAL
  );

export const isRecentFrame = (time: number, now: number) =>
  slotsBack(time, now) < RADAR_SLOTS;

/** Whether the newest of these can pass for the present. */
export const hasFreshFrame = (times: number[], now: number) =>
  times.some((time) => slotsBack(time, now) < FRESH_RADAR_SLOTS);
