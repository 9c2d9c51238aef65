import { MINUTE } from '@config/durations';
import { FIX_TIMEOUT } from '@config/limits';
import type { Fix } from '@domain/places/locate';
import type { FixFailure } from './types';

/** The W3C interface, which the phone's library and browsers both have. */
interface Geolocation {
  getCurrentPosition(
    onPosition: (position: {
      coords: { latitude: number; longitude: number; accuracy: number };
    }) => void,
    onError: (error: { code: number }) => void,
    options: {
      timeout: number;
      maximumAge: number;
      enableHighAccuracy: boolean;
    }
  ): void;
}

const PERMISSION_DENIED = 1;

// A town is all that is needed, so the quick, coarse providers will do.
export const currentFix = (
  geolocation: Geolocation,
  { timeout = FIX_TIMEOUT, maximumAge = MINUTE } = {}
) =>
  new Promise<Fix | FixFailure>((resolve) =>
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracy: coords.accuracy,
        }),
      ({ code }) => resolve(code === PERMISSION_DENIED ? 'denied' : 'noFix'),
      { timeout, maximumAge, enableHighAccuracy: false }
    )
  );
