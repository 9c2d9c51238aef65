import * as L from 'leaflet';
import { RADAR_BOUNDS } from '@config/endpoints';
import {
  blankCanvas,
  createFrameStore,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  type ReportFrames,
} from './radarFrames';

const { south, west, north, east } = RADAR_BOUNDS;
const BOUNDS = L.latLngBounds([south, west], [north, east]);

/** Lays a picture or a plain colour over the whole canvas. */
const blend = (
  canvas: HTMLCanvasElement,
  mode: GlobalCompositeOperation,
  source: HTMLCanvasElement | string
) => {
  const context = canvas.getContext('2d');
  if (!context) return;
  context.globalCompositeOperation = mode;
  if (typeof source !== 'string') return context.drawImage(source, 0, 0);
  context.fillStyle = source;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
};

/**
 * Draws a frame with its pale grey tinted and every colour as it is. The pixels
 * cannot be read without CORS, so the grey is told apart by blending alone.
 */
const drawTinted = (
  screen: HTMLCanvasElement,
  mask: HTMLCanvasElement,
  frame: HTMLCanvasElement,
  tint: string
) => {
  // Four coats of 75% are opaque, as the blends below need.
  blend(screen, 'copy', frame);
  for (let coat = 1; coat < 4; coat++) blend(screen, 'source-over', frame);
  // Only grey equals its own greyscale: it ends as the tint, and colours as white.
  blend(mask, 'copy', screen);
  blend(mask, 'saturation', '#000');
  blend(mask, 'difference', screen);
  blend(mask, 'saturation', '#000');
  blend(mask, 'color-dodge', '#e0e0e0');
  blend(mask, 'lighten', tint);
  blend(screen, 'multiply', mask);
  blend(screen, 'destination-in', frame);
};

export const createRadar = (map: L.Map, report: ReportFrames) => {
  const [screen, mask] = [blankCanvas(), blankCanvas()];
  // Leaflet's SVG overlay places any element at the bounds.
  const overlay = L.svgOverlay(screen as unknown as SVGElement, BOUNDS);
  let shown: number | undefined;
  let tint = '';
  const frames = createFrameStore(report, (time) => time === shown);

  const draw = () => {
    const frame = shown === undefined ? undefined : frames.get(shown);
    if (frame) {
      drawTinted(screen, mask, frame, tint);
      overlay.addTo(map);
    } else overlay.remove();
  };

  return {
    load: frames.load,
    show: (time: number | undefined) => {
      shown = time;
      draw();
    },
    tintBeyondRange: (colour: string) => {
      tint = colour;
      draw();
    },
  };
};
