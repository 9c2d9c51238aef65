import AsyncStorage from '@react-native-async-storage/async-storage';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { version } from '../../../package.json';
import type { Connectivity, Platform } from '../types';
import { createLocation } from './location';
import { createNotifier } from './notifier';

const DEFAULT_FONT_PX = 16;

const connectivity: Connectivity = {
  isOnline: async () => navigator.onLine,
  onChange: (handler) => {
    const listening = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => handler(navigator.onLine), {
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  },
};

export const createBrowserPlatform = (): Platform => ({
  build: {
    demo: import.meta.env.MODE === 'demo',
    demoScenario:
      new URLSearchParams(window.location.search).get('scenario') ?? '',
    summaryUrl: import.meta.env.SUMMARY_URL || null,
    privacyUrl: import.meta.env.PRIVACY_URL || null,
    proxyPrefix: import.meta.env.DEV ? '/lhmt/' : null,
  },
  storage: AsyncStorage,
  location: createLocation(),
  notifier: createNotifier(),
  connectivity,
  // A browser has no background runs to allow, and no home-screen widgets.
  scheduleChecks: async () => true,
  publishWidget: async () => {},
  share: (text) =>
    navigator.share?.({ text }).then(() => 'shared') ??
    navigator.clipboard.writeText(text).then(() => 'copied'),
  setStatusBar: () => {},
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  onFailure: () => {},
  languageTag: () => navigator.language,
  version: () => version,
  ownFontScale:
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    DEFAULT_FONT_PX,
  loadChartEngine: async () => {
    const { LoadSkiaWeb } =
      await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: () => wasmUrl });
  },
});
