import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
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

export const location: LocationProvider = {
  access: () => checkMultiple(WHILE_IN_USE).then(accessFrom),
  requestAccess: () => requestMultiple(WHILE_IN_USE).then(accessFrom),

  fix: async () => {
    if (!(await isLocationEnabled())) return 'off';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      // The library turns this on unless told not to.
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return currentFix(Geolocation);
  },

  // iOS has no public link to the Location Services switch.
  openSettings: (reason) =>
    reason === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};
