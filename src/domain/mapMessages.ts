// What the app and the map page say to each other, as JSON.
import type { Coordinates } from '@utils/geo';
import type { RadarFrame } from './model';

export interface MapMarker extends Coordinates {
  id: string;
  kind: 'town' | 'here' | 'pin' | 'weather';
  /** Shown as text, one line each. A pin has none. */
  lines: string[];
  label: string;
}

export interface MapScene {
  base: 'region' | 'europe';
  colours: Record<
    'sea' | 'abroad' | 'home' | 'border' | 'text' | 'accent' | 'card',
    string
  >;
  language: string;
  zoomLabels: { in: string; out: string };
  markers: MapMarker[];
}

export type ToMapPage =
  | { type: 'scene'; scene: MapScene }
  /** Newest first. An empty list stops loading. */
  | { type: 'loadRadar'; frames: RadarFrame[] }
  | { type: 'showRadar'; time: number };

export type FromMapPage =
  | { type: 'ready' }
  | { type: 'pin'; id: string }
  /** The frames in hand, oldest first. */
  | { type: 'radar'; times: number[]; done: boolean };
