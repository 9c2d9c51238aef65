/** A phone in memory. Tests steer it through `device` and read what it was told. */
const createFakePlatform = ({ disk = new Map(), build, ...overrides } = {}) => {
  const device = {
    disk,
    language: 'en-GB',
    online: true,
    /** The system says "offline" whatever the truth is. */
    stuckOffline: false,
    /** 'granted', 'denied', 'blocked' or 'off'. */
    access: 'denied',
    /** What the permission prompt answers; a promise may stand for it. */
    answer: 'granted',
    /** A fix, a failure's name, or a promise of either. */
    fix: 'noFix',
    fixesTaken: 0,
    settingsOpened: [],
    notificationsAllowed: true,
    backgroundAllowed: true,
    /** Those that sounded. */
    notifications: [],
    tray: new Map(),
    widgets: [],
    shared: [],
    urlsOpened: [],
    connectivityHandlers: new Set(),
    setOnline: (online) => {
      device.online = online;
      device.connectivityHandlers.forEach((handle) => handle(online));
    },
    ...overrides,
  };
  const platform = {
    build: {
      demo: false,
      demoScenario: '',
      summaryUrl: null,
      privacyUrl: null,
      proxyPrefix: null,
      ...build,
    },
    storage: {
      getItem: async (key) => disk.get(key) ?? null,
      setItem: async (key, value) => {
        disk.set(key, value);
      },
      getMany: async (keys) =>
        Object.fromEntries(keys.map((key) => [key, disk.get(key) ?? null])),
      removeMany: async (keys) => keys.forEach((key) => disk.delete(key)),
      getAllKeys: async () => [...disk.keys()],
    },
    location: {
      access: async () => device.access,
      requestAccess: async () => {
        if (device.access === 'denied') device.access = await device.answer;
        return device.access;
      },
      fix: async () => {
        device.fixesTaken++;
        return device.fix;
      },
      openSettings: async (reason) => {
        device.settingsOpened.push(reason);
      },
    },
    notifier: {
      isAllowed: async () => device.notificationsAllowed,
      requestPermission: async () => device.notificationsAllowed,
      show: async (notice) => {
        // As on Android, only one that is in the tray can be posted in silence.
        if (notice.sound || !device.tray.has(notice.id))
          device.notifications.push(notice);
        device.tray.set(notice.id, notice);
      },
      shown: async () =>
        [...device.tray].map(([id, { memo = null }]) => ({ id, memo })),
      remove: async (id) => device.tray.delete(id),
      onTap: (handler) => {
        device.tapNotification = handler;
        return () => {};
      },
      openSettings: async (page) => {
        device.settingsOpened.push(page);
      },
    },
    connectivity: {
      isOnline: async () => device.online && !device.stuckOffline,
      onChange: (handler) => {
        device.connectivityHandlers.add(handler);
        return () => device.connectivityHandlers.delete(handler);
      },
    },
    scheduleChecks: async () => device.backgroundAllowed,
    publishWidget: async (snapshot) => {
      device.widgets.push(snapshot);
    },
    share: async (text) => device.shared.push(text) && 'copied',
    setStatusBar: () => {},
    openUrl: async (url) => device.urlsOpened.push(url),
    onFailure: () => {},
    languageTag: () => device.language,
    version: () => '1.0.0',
    ownFontScale: 1,
    loadChartEngine: async () => {},
  };
  return { platform, device };
};

module.exports = { createFakePlatform };
