import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '@platform/phone/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

test.each([
  ['wifi', true, true],
  ['cellular', true, true],
  ['unknown', false, true],
  ['none', false, false],
])('%s, connected %s, is online: %s', async (type, isConnected, online) => {
  const connectivity = createConnectivity();
  NetInfo.refresh.mockResolvedValue({ type, isConnected });
  expect(await connectivity.isOnline()).toBe(online);

  const handler = jest.fn();
  connectivity.onChange(handler);
  NetInfo.addEventListener.mock.lastCall[0]({ type, isConnected });
  expect(handler.mock.calls).toEqual([[online]]);
});
