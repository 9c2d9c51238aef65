import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
import { MINUTE } from '@config/durations';
import { currentFix } from '../position';
import type { LocationAccess, LocationProvider } from '../types';

// Android 12 grants the coarse one alone where the user picks "approximate".
const WHILE_IN_USE =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      ];

// Android gives no new approximate fix until the last is 10 minutes old.
const APPROXIMATE_FIX_AGE = 11 * MINUTE;

const isApproximateOnAndroid = async () =>
  Platform.OS === 'android' &&
  (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) !== RESULTS.GRANTED;

const accessFrom = async (
  results: Record<string, PermissionStatus>
): Promise<LocationAccess> => {
  const statuses = Object.values(results);
  if (statuses.includes(RESULTS.GRANTED)) return 'granted';
  if (statuses.includes(RESULTS.DENIED)) return 'denied';
  // With Location Services off, iOS reports every app as refused.
  return Platform.OS === 'ios' && !(await isLocationEnabled())
    ? 'off'
    : 'blocked';
};

const access = () => checkMultiple(WHILE_IN_USE).then(accessFrom);

export const location: LocationProvider = {
  access,
  // Asking again after an approximate grant would prompt for a precise one.
  requestAccess: async () =>
    (await access()) === 'granted'
      ? 'granted'
      : requestMultiple(WHILE_IN_USE).then(accessFrom),

  fix: async () => {
    if (!(await isLocationEnabled())) return 'off';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      // The library turns this on unless told not to.
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return currentFix(
      Geolocation,
      (await isApproximateOnAndroid())
        ? { maximumAge: APPROXIMATE_FIX_AGE }
        : {}
    );
  },

  // iOS has no public link to the Location Services switch.
  openSettings: (reason) =>
    reason === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};
