import { useEffect, useState } from 'react';
import {
  hasFreshFrame,
  isRecentFrame,
  latestRadarTime,
} from '@domain/weather/radar';
import { useClock } from './clock';
import { useRadarFrames } from './useRadarFrames';
import { useVisible } from './useVisible';

const FRAME_DURATION = 600;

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
    if (chosen !== undefined && !isRecentFrame(chosen, latest))
      setChosen(undefined);
    if (!playing) setWantsAll(false);
  }

  const times = loading.times.filter(
    (each) => each === chosen || isRecentFrame(each, latest)
  );
  const newest = times[times.length - 1];
  const time = chosen !== undefined && times.includes(chosen) ? chosen : newest;
  const index = time === undefined ? 0 : times.indexOf(time);
  const next = times[(index + 1) % times.length];

  useEffect(() => {
    if (!playing || !visible) return;
    const timer = setTimeout(() => setChosen(next), FRAME_DURATION);
    return () => clearTimeout(timer);
  }, [playing, visible, next]);

  const seek = (to: number) => {
    setWantsAll(true);
    setPlaying(false);
    // At the end of the slider it keeps to the newest frame as more arrive.
    setChosen(to < times.length - 1 ? times[to] : undefined);
  };
  const play = () => {
    setWantsAll(true);
    setPlaying(true);
  };

  return {
    ...loading,
    times,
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
