import { useEffect, useMemo, useState } from 'react';
import type { FromMapPage } from '@domain/mapMessages';
import { latestRadarTime } from '@domain/weather/radar';
import { radarFrames } from '@store/resources/radarFrames';
import { useClock } from './clock';
import { useAppDispatch } from './store';
import { useVisible } from './useVisible';

const FRAME_DURATION = 600;

/** Which frames to load and which to show. It loads and plays only while visible. */
export const useRadar = () => {
  const dispatch = useAppDispatch();
  const visible = useVisible();
  const latest = useClock(latestRadarTime);
  const frames = useMemo(
    () => (visible ? dispatch(radarFrames(latest)) : []),
    [dispatch, visible, latest]
  );

  const [loaded, setLoaded] = useState<{ times: number[]; done: boolean }>({
    times: [],
    done: false,
  });
  const [chosen, setChosen] = useState<number>();
  const [playing, setPlaying] = useState(false);
  const { times } = loaded;
  const time =
    chosen !== undefined && times.includes(chosen)
      ? chosen
      : times[times.length - 1];
  const index = time === undefined ? 0 : times.indexOf(time);
  const next = times[(index + 1) % times.length];

  useEffect(() => {
    if (!playing || !visible) return;
    const timer = setTimeout(() => setChosen(next), FRAME_DURATION);
    return () => clearTimeout(timer);
  }, [playing, visible, next]);

  return {
    ...loaded,
    frames,
    time,
    index,
    playing,
    togglePlaying: () => setPlaying(!playing),
    seek: (to: number) => {
      setPlaying(false);
      // At the end of the slider it keeps to the newest frame as more arrive.
      setChosen(to < times.length - 1 ? times[to] : undefined);
    },
    onMessage: (message: FromMapPage) => {
      if (message.type === 'radar')
        setLoaded({ times: message.times, done: message.done });
    },
  };
};
