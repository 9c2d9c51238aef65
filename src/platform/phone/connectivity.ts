import NetInfo, {
  NetInfoStateType,
  type NetInfoState,
} from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

// Not `isConnected`: that is false for "unknown" too, the state at start.
const isOnline = ({ type }: NetInfoState) => type !== NetInfoStateType.none;

export const createConnectivity = (): Connectivity => {
  // The reachability probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: () => NetInfo.refresh().then(isOnline),
    onChange: (handler) =>
      NetInfo.addEventListener((state) => handler(isOnline(state))),
  };
};
