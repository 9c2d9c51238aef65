import { RADAR_FRAME_COUNT, REQUEST_TIMEOUT } from '@config/limits';
import type { RadarRequest } from '@domain/mapMessages';
import { within } from '@utils/async';

// Twelve frames this wide take 62 MB, beside 60 MB for the one being shrunk.
export const FRAME_WIDTH = 1200;
export const FRAME_HEIGHT = 1080;
// Two silences in a row mean the host is not answering.
const MAX_TIMEOUTS = 2;

type Absence = 'missing' | 'timeout';

export const blankCanvas = () =>
  Object.assign(document.createElement('canvas'), {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
  });

/** An image element needs no CORS, and its pixels are drawn but never read. */
const fetchShrunk = async (uri: string) => {
  const image = new Image();
  const loaded = new Promise<'loaded' | Absence>((resolve) => {
    image.onload = () => resolve('loaded');
    image.onerror = () => resolve('missing');
  });
  image.src = uri;
  const outcome = await within(loaded, REQUEST_TIMEOUT, 'timeout');
  const frame = outcome === 'loaded' ? blankCanvas() : outcome;
  if (typeof frame !== 'string')
    frame.getContext('2d')?.drawImage(image, 0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  image.removeAttribute('src');
  return frame;
};

export type ReportFrames = (times: number[], done: boolean) => void;

/** Loads frames one at a time, and holds the newest and the one on screen. */
export const createFrameStore = (
  report: ReportFrames,
  isShown: (time: number) => boolean
) => {
  const frames = new Map<number, HTMLCanvasElement>();
  const absences = new Map<string, Absence>();
  let wanted: RadarRequest | undefined;
  let queue = Promise.resolve();

  const times = () => [...frames.keys()].sort((a, b) => a - b);

  const trim = (request: RadarRequest) => {
    const kept = request.frames
      .map(({ time }) => time)
      .filter((time) => frames.has(time))
      .slice(0, RADAR_FRAME_COUNT);
    frames.forEach((canvas, time) => {
      if (kept.includes(time) || isShown(time)) return;
      // WebKit frees a canvas only once it is emptied.
      canvas.width = 0;
      frames.delete(time);
    });
  };

  const loadInTurn = async (request: RadarRequest) => {
    let [found, misses, timeouts] = [0, 0, 0];
    for (const { time, imageUri } of request.frames) {
      if (wanted !== request) return;
      const isHopeless =
        misses === request.maxMisses || timeouts === MAX_TIMEOUTS;
      if (found === request.count || isHopeless) break;
      const key = `${request.attempt}:${time}`;
      const frame =
        frames.get(time) ?? absences.get(key) ?? (await fetchShrunk(imageUri));
      timeouts = frame === 'timeout' ? timeouts + 1 : 0;
      misses = typeof frame === 'string' ? misses + 1 : 0;
      if (typeof frame === 'string') {
        absences.set(key, frame);
        continue;
      }
      frames.set(time, frame);
      found++;
      trim(request);
      report(times(), false);
    }
    if (wanted !== request) return;
    trim(request);
    report(times(), true);
  };

  return {
    get: (time: number) => frames.get(time),
    load: (request: RadarRequest) => {
      if (request.attempt !== wanted?.attempt) absences.clear();
      wanted = request;
      if (request.frames.length > 0)
        queue = queue.then(() => loadInTurn(request));
    },
  };
};
