import { useCallback, useEffect, useState } from 'react';
import { RADAR_FRAME_COUNT } from '@config/limits';
import type { FromMapPage, RadarRequest } from '@domain/mapMessages';
import type { RadarFrame } from '@domain/model';
import {
  FRESH_RADAR_SLOTS,
  hasFreshFrame,
  latestRadarTime,
  RADAR_SLOTS,
} from '@domain/weather/radar';
import { reportFailure } from '@store/failures/failureThunks';
import { radarFrames } from '@store/resources/radarFrames';
import { growingPause } from '@utils/async';
import { isOlderThan } from '@utils/clock';
import { useClock } from './clock';
import { useAppDispatch } from './store';

// A frame weighs 400 kB, and most visits are for the newest alone.
const FIRST_FRAMES = 3;

const NOT_ASKED = {
  attempt: 0,
  askedAt: 0,
  frames: [] as RadarFrame[],
  maxMisses: RADAR_SLOTS,
  times: [] as number[],
  fetching: true,
  /** Attempts in a row that ended with no fresh frame. */
  failures: 0,
};

/** When the map page loads frames, and which it holds. It rests while hidden. */
export const useRadarFrames = (visible: boolean, wantsAll: boolean) => {
  const dispatch = useAppDispatch();
  const [state, setState] = useState(NOT_ASKED);
  const { attempt, askedAt, frames, maxMisses, times, fetching, failures } =
    state;

  const load = useCallback(
    (byHand: boolean) => {
      const now = Date.now();
      const candidates = dispatch(radarFrames(now));
      setState((before) => ({
        ...before,
        attempt: before.attempt + 1,
        askedAt: now,
        frames: candidates,
        // A failing host is asked only for what would end the failure.
        maxMisses:
          before.failures > 0 && !byHand ? FRESH_RADAR_SLOTS : RADAR_SLOTS,
        fetching: true,
      }));
    },
    [dispatch]
  );

  const isDue = useClock((now) =>
    failures > 0
      ? isOlderThan(askedAt, growingPause(failures, Infinity), now)
      : latestRadarTime(now) > askedAt || isOlderThan(askedAt, Infinity, now)
  );
  const [isAskedThisVisit, setAskedThisVisit] = useState(false);
  useEffect(() => {
    if (visible && (isDue || !isAskedThisVisit)) load(false);
    setAskedThisVisit(visible);
  }, [visible, isDue, isAskedThisVisit, load]);

  const onMessage = (message: FromMapPage) => {
    // A page that has started again holds nothing.
    if (message.type === 'ready')
      setState((before) => ({ ...before, times: [], fetching: true }));
    if (message.type !== 'radar') return;
    const isFresh = hasFreshFrame(message.times, Date.now());
    if (message.done && !isFresh)
      dispatch(reportFailure('radar', 'No recent frame could be loaded'));
    setState((before) => ({
      ...before,
      times: message.times,
      fetching: !message.done,
      failures: isFresh ? 0 : before.failures + Number(message.done),
    }));
  };

  const request: RadarRequest = {
    attempt,
    frames: visible && isAskedThisVisit ? frames : [],
    count: wantsAll ? RADAR_FRAME_COUNT : FIRST_FRAMES,
    maxMisses,
  };
  return {
    request,
    times,
    fetching,
    failed: failures > 0,
    retry: () => load(true),
    onMessage,
  };
};
