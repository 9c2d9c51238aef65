import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

// An unknown state counts as online, so a request gets its chance.
const isOnline = ({ isConnected }: NetInfoState) => isConnected !== false;

export const createConnectivity = (): Connectivity => {
  // The reachability probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: () => NetInfo.refresh().then(isOnline),
    onChange: (handler) =>
      NetInfo.addEventListener((state) => handler(isOnline(state))),
  };
};
