// Apart from the slices, since three of them answer to these.
import { createAction } from '@reduxjs/toolkit';
import type { MyLocation } from '@domain/places/locate';

export type LocationProblem =
  /** Refused, but the system would ask again. */
  | 'denied'
  /** Refused for good: only system settings can change it. */
  | 'blocked'
  /** Location is switched off on the device. */
  | 'off'
  /** No usable position within the time limit. */
  | 'noFix'
  /** There is a position, but no place list to name it from. */
  | 'noList';

export const isRefusal = (problem: LocationProblem) =>
  problem === 'denied' || problem === 'blocked';

/** The user's tap; `known` where there is a last location to show at once. */
export const locationWanted = createAction<{ known: boolean }>(
  'location/wanted'
);
export const permissionRequested = createAction('location/permissionRequested');
export const permissionUnanswered = createAction(
  'location/permissionUnanswered'
);
export const fixRequested = createAction('location/fixRequested');
export const located = createAction<{ location: MyLocation; wanted: boolean }>(
  'location/located'
);
export const locatingFailed = createAction<{
  problem: LocationProblem;
  /** Home was showing "My location". */
  wasShown: boolean;
}>('location/failed');
export const revocationSeen = createAction('location/revocationSeen');
/** The user has turned to picking a place by hand. */
export const choosingBegan = createAction<{ first: boolean }>(
  'location/choosingBegan'
);
