// What the app and the map page say to each other, as JSON.
import type { Coordinates } from '@utils/geo';
import type { RadarFrame } from './model';

export interface MapMarker extends Coordinates {
  id: string;
  /** A `town` is named only where there is room to spare; a `city` also over pins. */
  kind: 'city' | 'town' | 'here' | 'pin' | 'weather';
  /** Shown beside it, as text. A pin has none. */
  name?: string;
  /** Shown over the name: the first large, the others small. */
  values?: string[];
  /** For screen readers. */
  label: string;
}

export interface MapScene {
  base: 'region' | 'europe';
  /** Where the view starts. Without it, all that the base is about is in view. */
  centre?: Coordinates;
  colours: Record<
    | 'sea'
    | 'abroad'
    | 'home'
    | 'border'
    | 'text'
    | 'accent'
    | 'card'
    | 'beyondRadar',
    string
  >;
  language: string;
  zoomLabels: { in: string; out: string };
  /** Earlier ones get room for their names first. */
  markers: MapMarker[];
}

export interface RadarRequest {
  /** A frame that was missing is asked for again only under a new number. */
  attempt: number;
  /** Those that may exist, newest first. An empty list stops loading. */
  frames: RadarFrame[];
  /** How many of them are wanted. */
  count: number;
  /** It gives up after so many are missing in a row. */
  maxMisses: number;
}

export type ToMapPage =
  | { type: 'scene'; scene: MapScene }
  | { type: 'choosePin'; id?: string }
  | { type: 'loadRadar'; request: RadarRequest }
  /** With no time, no rain is drawn. */
  | { type: 'showRadar'; time?: number };

export type FromMapPage =
  | { type: 'ready' }
  /** With no id, the tap was on no pin. */
  | { type: 'pin'; id?: string }
  /** The frames in hand, oldest first. */
  | { type: 'radar'; times: number[]; done: boolean };
