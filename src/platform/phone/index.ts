import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  Linking,
  Platform as System,
  Settings,
  Share,
  StatusBar,
} from 'react-native';
import Config from 'react-native-config';
import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { Platform } from '../types';
import { createConnectivity } from './connectivity';
import { onFailure } from './failures';
import { location } from './location';
import { createNotifier } from './notifier';
import { publishWidget } from './widget/widgets';

export const createPhonePlatform = (
  scheduleChecks: Platform['scheduleChecks']
): Platform => ({
  build: {
    demo: Config.DEMO === 'true',
    demoScenario: Config.DEMO_SCENARIO ?? '',
    summaryUrl: Config.SUMMARY_URL || null,
    privacyUrl: Config.PRIVACY_URL || null,
    proxyPrefix: null,
    // The system's HTTP cache would pass an old reply, and its old Date, as new.
    requestHeaders: { 'Cache-Control': 'no-cache' },
  },
  // The default instance, which iOS leaves out of iCloud backups.
  storage: AsyncStorage,
  location,
  notifier: createNotifier(),
  connectivity: createConnectivity(),
  scheduleChecks,
  publishWidget,
  share: (message) => Share.share({ message }).then(() => 'shared'),
  // iOS 27 ignores React Native's own call, so RootViewController reads this.
  setStatusBar: (light) =>
    System.OS === 'ios'
      ? Settings.set({ lightStatusBar: light })
      : StatusBar.setBarStyle(light ? 'light-content' : 'dark-content'),
  openUrl: (url) => Linking.openURL(url),
  onFailure,
  languageTag: () => getLocales()[0]?.languageTag,
  version: () => getVersion(),
  ownFontScale: 1,
  loadChartEngine: async () => {},
});
