import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import { location } from '@platform/phone/location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ios = Platform.OS === 'ios';

/** The system answers with one status for each permission that is named. */
const systemSays = (statuses, { enabled = true } = {}) => {
  const answer = async (names) =>
    Object.fromEntries(names.map((name, index) => [name, statuses[index]]));
  checkMultiple.mockImplementation(answer);
  requestMultiple.mockImplementation(answer);
  isLocationEnabled.mockResolvedValue(enabled);
};

beforeEach(() => jest.clearAllMocks());

test('asks only for location while in use, and a check never prompts', async () => {
  systemSays(['denied', 'denied']);
  await location.access();
  expect(requestMultiple).not.toHaveBeenCalled();

  await location.requestAccess();
  expect(requestMultiple).toHaveBeenCalledWith(
    ios
      ? ['ios.permission.LOCATION_WHEN_IN_USE']
      : [
          'android.permission.ACCESS_COARSE_LOCATION',
          'android.permission.ACCESS_FINE_LOCATION',
        ]
  );
});

test.each(
  ios
    ? [
        [['granted'], true, 'granted'],
        [['denied'], true, 'denied'],
        [['blocked'], true, 'blocked'],
        [['unavailable'], true, 'blocked'],
        [['blocked'], false, 'off'],
      ]
    : [
        [['granted', 'granted'], true, 'granted'],
        // Approximate.
        [['granted', 'denied'], true, 'granted'],
        [['granted', 'blocked'], true, 'granted'],
        [['denied', 'denied'], true, 'denied'],
        [['blocked', 'blocked'], true, 'blocked'],
        [['blocked', 'blocked'], false, 'blocked'],
      ]
)('%j, with location enabled %s, is %s', async (statuses, enabled, access) => {
  systemSays(statuses, { enabled });
  expect(await location.access()).toBe(access);
  expect(await location.requestAccess()).toBe(access);
});

test('a grant, even an approximate one, is not asked for again', async () => {
  systemSays(['granted', 'denied']);
  expect(await location.requestAccess()).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  ['granted', 1],
  ['denied', ios ? 1 : 11],
])(
  'with precise location %s, a fix may be %i minutes old',
  async (status, minutes) => {
    isLocationEnabled.mockResolvedValue(true);
    check.mockResolvedValue(status);
    Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
      onError({ code: 3 })
    );
    await location.fix();
    expect(Geolocation.getCurrentPosition.mock.lastCall[2].maximumAge).toBe(
      minutes * 60_000
    );
  }
);

test('a fix gives the position, with no prompt and no background updates', async () => {
  isLocationEnabled.mockResolvedValue(true);
  Geolocation.getCurrentPosition.mockImplementation((onPosition) =>
    onPosition({ coords: { latitude: 54.9, longitude: 23.9, accuracy: 2000 } })
  );
  expect(await location.fix()).toEqual({
    lat: 54.9,
    lon: 23.9,
    accuracy: 2000,
  });
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    })
  );
});

test.each([
  [1, 'denied'],
  [2, 'noFix'],
  [3, 'noFix'],
])('error code %i of a fix is %s', async (code, failure) => {
  isLocationEnabled.mockResolvedValue(true);
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({ code })
  );
  expect(await location.fix()).toBe(failure);
});

test('no fix is tried with location switched off', async () => {
  isLocationEnabled.mockResolvedValue(false);
  expect(await location.fix()).toBe('off');
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test("only Android has a way to the location switch; else the app's settings open", async () => {
  await location.openSettings('off');
  await location.openSettings('blocked');
  expect(Linking.sendIntent.mock.calls).toEqual(
    ios ? [] : [['android.settings.LOCATION_SOURCE_SETTINGS']]
  );
  expect(openSettings).toHaveBeenCalledTimes(ios ? 2 : 1);
});
