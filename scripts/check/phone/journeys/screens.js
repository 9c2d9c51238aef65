const assert = require('node:assert/strict');
const { closeFor, firstRun, HOUR, issueStorm, settle } = require('./steps');

const FOREIGN_GLOBALS = [
  'document',
  'location',
  'localStorage',
  'WebAssembly',
  'Buffer',
  'require',
  '__dirname',
];

const textOf = async (app, testID) => app.views.textOf(await app.shows(testID));

module.exports = {
  'the first run reaches Home, with no browser or Node global': async (
    phone
  ) => {
    const app = await firstRun(phone);
    assert.match(await textOf(app, 'place-name'), /Kaunas/);
    assert.match(await textOf(app, 'current-temperature'), /4/);
    await app.shows('hourly-strip');
    assert.deepEqual(
      FOREIGN_GLOBALS.filter((name) => name in app.global),
      []
    );
    assert.equal(app.global.process.versions, undefined);
  },

  'the status bar is light over Home’s sky, and dark over a white bar': async (
    phone
  ) => {
    const app = await firstRun(phone);
    for (const [testID, light] of [
      ['tab-more', false],
      ['tab-home', true],
      ['open-places', false],
      ['back', true],
    ]) {
      await app.tap(testID);
      await settle(phone);
      assert.equal(app.lightStatusBar, light, testID);
    }
  },

  'reopening offline shows the last weather': async (phone) => {
    await firstRun(phone);
    await closeFor(phone, HOUR);
    phone.network = 'none';
    const app = phone.open();
    await app.shows('offline-bar');
    await settle(phone);
    assert.match(await textOf(app, 'current-temperature'), /4/);
  },

  'search finds a place and shows it': async (phone) => {
    const app = await firstRun(phone);
    await app.tap('open-search');
    await app.type('search-input', 'siau');
    await app.tap('search-result-siauliai');
    await settle(phone);
    assert.match(await textOf(app, 'place-name'), /Šiauliai/);
  },

  'Warnings lists a storm': async (phone) => {
    issueStorm(phone);
    phone.lhmt.alerts[0].text = 'Gusts of 31 m/s.';
    const app = await firstRun(phone);
    await app.tap('tab-warnings');
    await settle(phone);
    assert.match(await textOf(app, 'warnings'), /Gusts of 31 m\/s/);
  },

  'Settings keeps the theme over a restart': async (phone) => {
    const openSettings = async (app) => {
      await app.tap('tab-more');
      await app.tap('open-settings');
      return (await app.shows('theme-dark')).props.accessibilityState;
    };
    const app = await firstRun(phone);
    assert.equal((await openSettings(app)).checked, false);
    await app.tap('theme-dark');
    await settle(phone);
    phone.kill();
    assert.equal((await openSettings(phone.open())).checked, true);
  },

  // RCTLegacyViewManagerInteropComponentView.mm mounts children late, and
  // draws inside the padding.
  'a gradient has no children and no padding': async (phone) => {
    issueStorm(phone);
    const app = await firstRun(phone);
    await app.shows('warning-banner');
    const gradients = app.views
      .all()
      .filter(({ type }) => type === 'BVLinearGradient');
    assert.notEqual(gradients.length, 0);
    for (const { children, props } of gradients) {
      assert.equal(children.length, 0, 'a gradient has children');
      assert.doesNotMatch(Object.keys(props).join(), /padding/);
    }
  },

  'the radar has a spoken name, and a time that can be stepped': async (
    phone
  ) => {
    const app = await firstRun(phone);
    await app.tap('tab-maps');
    await app.tap('map-radar');
    const page = await app.shows('map-page');
    const times = [phone.clock.now() - HOUR / 12, phone.clock.now()];
    app.views.send(page, 'topMessage', {
      data: JSON.stringify({ type: 'radar', times, done: true }),
    });
    const slider = await app.shows('radar-slider');
    const spokenTime = () =>
      app.views.find('radar-slider').props.accessibilityValue?.text;

    assert.ok(page.props.accessibilityLabel, 'the map has no name');
    assert.ok(slider.props.accessibilityLabel, 'the slider has no name');
    assert.match(spokenTime(), /12:05/);
    app.views.send(slider, 'topAccessibilityAction', {
      actionName: 'decrement',
    });
    await settle(phone);
    assert.match(spokenTime(), /12:00/);
  },
};
