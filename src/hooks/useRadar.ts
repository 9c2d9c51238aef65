import { useEffect, useState } from 'react';
import { RADAR_FRAME_COUNT, RADAR_INTERVAL } from '@config/limits';
import {
  hasFreshFrame,
  isRecentFrame,
  latestRadarTime,
} from '@domain/weather/radar';
import { useClock } from './clock';
import { useRadarFrames } from './useRadarFrames';
import { useVisible } from './useVisible';

const FRAME_DURATION = 600;
export const LAST_SLOT = RADAR_FRAME_COUNT - 1;

/** Which frame to show. It plays only while visible. */
export const useRadar = () => {
  const visible = useVisible();
  const latest = useClock(latestRadarTime);
  const [wantsAll, setWantsAll] = useState(false);
  const loading = useRadarFrames(visible, wantsAll);
  const [chosen, setChosen] = useState<number>();
  const [playing, setPlaying] = useState(false);

  // The frame paused on stays however old it gets, but not for the next visit.
  const [wasVisible, setWasVisible] = useState(visible);
  if (wasVisible !== visible) {
    setWasVisible(visible);
    setChosen(undefined);
    if (!playing) setWantsAll(false);
  }

  const times = loading.times.filter(
    (each) => each === chosen || isRecentFrame(each, latest)
  );
  const newest = times[times.length - 1];
  // Until the chosen frame has loaded, the next one in hand stands for it.
  const time = times.find((each) => chosen && each >= chosen) ?? newest;
  const next = times.find((each) => time && each > time) ?? times[0];
  // The slider counts back from the newest, so it holds still as frames load.
  const first = (newest ?? 0) - LAST_SLOT * RADAR_INTERVAL;
  const index = chosen
    ? Math.max(0, chosen - first) / RADAR_INTERVAL
    : LAST_SLOT;

  useEffect(() => {
    if (!playing || !visible) return;
    const timer = setTimeout(() => setChosen(next), FRAME_DURATION);
    return () => clearTimeout(timer);
  }, [playing, visible, next]);

  const seek = (to: number) => {
    setWantsAll(true);
    setPlaying(false);
    // At the end of the slider it keeps to the newest frame as more arrive.
    setChosen(to < LAST_SLOT ? first + to * RADAR_INTERVAL : undefined);
  };
  const play = () => {
    setWantsAll(true);
    setPlaying(true);
  };

  return {
    ...loading,
    time,
    index,
    /** The newest frame's time, where it is too old to pass for the present. */
    stalledAt: hasFreshFrame(times, latest) ? undefined : newest,
    playing,
    togglePlaying: () => (playing ? seek(index) : play()),
    seek,
  };
};

export type Radar = ReturnType<typeof useRadar>;
