import * as L from 'leaflet';
import { RADAR_BOUNDS } from '@config/endpoints';
import { RADAR_FRAME_COUNT, REQUEST_TIMEOUT } from '@config/limits';
import type { RadarFrame } from '@domain/model';
import { within } from '@utils/async';

// Twelve frames this wide take 62 MB, beside 60 MB for the one being shrunk.
const FRAME_WIDTH = 1200;
const FRAME_HEIGHT = 1080;
// Two silences in a row mean the host is not answering.
const MAX_TIMEOUTS = 2;

const { south, west, north, east } = RADAR_BOUNDS;
const BOUNDS = L.latLngBounds([south, west], [north, east]);

const blankCanvas = () =>
  Object.assign(document.createElement('canvas'), {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
  });

/** An image element needs no CORS, and its pixels are drawn but never read. */
const fetchShrunk = async (uri: string) => {
  const image = new Image();
  const loaded = new Promise<'loaded' | 'missing'>((resolve) => {
    image.onload = () => resolve('loaded');
    image.onerror = () => resolve('missing');
  });
  image.src = uri;
  const outcome = await within<'loaded' | 'missing' | 'timeout'>(
    loaded,
    REQUEST_TIMEOUT,
    'timeout'
  );
  const frame = outcome === 'loaded' ? blankCanvas() : outcome;
  if (typeof frame !== 'string')
    frame.getContext('2d')?.drawImage(image, 0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  image.removeAttribute('src');
  return frame;
};

export const createRadar = (
  map: L.Map,
  report: (times: number[], done: boolean) => void
) => {
  const frames = new Map<number, HTMLCanvasElement>();
  const screen = blankCanvas();
  // Leaflet's SVG overlay places any element at the bounds.
  const overlay = L.svgOverlay(screen as unknown as SVGElement, BOUNDS);
  let wanted: RadarFrame[] = [];
  let queue = Promise.resolve();

  const times = () => [...frames.keys()].sort((a, b) => a - b);
  const drop = (time: number) => {
    const canvas = frames.get(time);
    // WebKit frees a canvas only once it is emptied.
    if (canvas) canvas.width = 0;
    frames.delete(time);
  };

  const loadInTurn = async (candidates: RadarFrame[]) => {
    times()
      .filter((time) => !candidates.some((frame) => frame.time === time))
      .forEach(drop);
    let found = 0;
    let timeouts = 0;
    for (const { time, imageUri } of candidates) {
      if (wanted !== candidates) return;
      if (found === RADAR_FRAME_COUNT || timeouts === MAX_TIMEOUTS) break;
      const frame = frames.get(time) ?? (await fetchShrunk(imageUri));
      timeouts = frame === 'timeout' ? timeouts + 1 : 0;
      if (typeof frame === 'string') continue;
      frames.set(time, frame);
      found++;
      times().slice(0, -RADAR_FRAME_COUNT).forEach(drop);
      report(times(), false);
    }
    report(times(), true);
  };

  return {
    load: (candidates: RadarFrame[]) => {
      wanted = candidates;
      if (candidates.length > 0)
        queue = queue.then(() => loadInTurn(candidates));
    },
    show: (time: number) => {
      const frame = frames.get(time);
      const context = screen.getContext('2d');
      context?.clearRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
      if (frame) context?.drawImage(frame, 0, 0);
      overlay.addTo(map);
    },
  };
};
