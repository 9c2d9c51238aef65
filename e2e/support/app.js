// Opens a build with every request answered here: nothing leaves the browser.
const fs = require('node:fs');
const path = require('node:path');
const { setTimeout: wait } = require('node:timers/promises');
const { createFakeLhmt } = require('../../__tests__/support/fakeLhmt');
const { SUMMARY_URL } = require('./build');

const ORIGIN = 'http://localhost:4990';
const BUILDS = path.resolve(__dirname, '../../.cache/builds');
// As a real one: 75% opaque, and pale grey beyond the range. It rains over Kaunas.
const RADAR_FRAME =
  '<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3600"><g opacity=".75">' +
  '<circle cx="1720" cy="1790" r="2400" fill="none" stroke="#E6E6E6" stroke-width="3200"/>' +
  '<circle cx="1700" cy="1800" r="160" fill="#00A8AC"/></g></svg>';

const openApp = async (
  page,
  { build = 'web', query = '', now, prepare } = {}
) => {
  const started = Date.now();
  const clock = { offset: now === undefined ? 0 : Date.parse(now) - started };
  const time = () => Date.now() + clock.offset;
  const lhmt = createFakeLhmt(time);
  const errors = [];
  const app = {
    page,
    lhmt,
    errors,
    time,
    strays: [],
    summary: {
      status: 200,
      json: { text: 'Mild and <b>windy</b>.' },
      requests: [],
    },
    hasRadarFrame: () => true,
    /** What stands for a frame that the host does not have. */
    radarFault: { status: 404, delay: 0 },
    id: (testId) => page.getByTestId(testId).filter({ visible: true }),
    tap: (testId) => app.id(testId).first().click(),
    map: () => page.frameLocator('[data-testid=map-page]'),
    pick: async (text, code) => {
      await app.id('search-input').fill(text);
      await app.tap(`search-result-${code}`);
      await app.id('place-name').waitFor();
    },
    start: async (text = 'kaun', code = 'kaunas') => {
      await app.tap('choose-place');
      await app.pick(text, code);
    },
    add: async (text, code) => {
      await app.tap('open-search');
      await app.pick(text, code);
    },
    /** Only for an app opened with `now`. */
    skip: async (ms) => {
      clock.offset += ms;
      await page.clock.fastForward(ms);
    },
  };

  page.on('pageerror', (error) => errors.push(error.message));
  await page.context().route('**/*', async (route) => {
    const url = route.request().url();
    if (url.startsWith(ORIGIN)) {
      const file = path.join(
        BUILDS,
        build,
        new URL(url).pathname.replace(/^\/$/, 'index.html')
      );
      return fs.existsSync(file)
        ? route.fulfill({ path: file })
        : route.abort();
    }
    if (url === SUMMARY_URL) {
      const { requests, ...reply } = app.summary;
      requests.push(route.request().postDataJSON());
      return route.fulfill(reply);
    }
    if (!/^https:\/\/(api|www)\.meteo\.lt\//.test(url)) {
      app.strays.push(url);
      return route.abort();
    }
    if (url.includes('Radar-composite')) {
      lhmt.requests.push(url);
      if (app.hasRadarFrame(url))
        return route.fulfill({
          contentType: 'image/svg+xml',
          body: RADAR_FRAME,
        });
      const { status, delay = 0 } = app.radarFault;
      await wait(delay);
      return route.fulfill({ status }).catch(() => {});
    }
    const { delay, ...reply } = lhmt.respond(url);
    await wait(delay);
    return route.fulfill(reply).catch(() => {});
  });
  if (now !== undefined) await page.clock.install({ time: time() });
  await prepare?.(app);
  await page.goto(`${ORIGIN}/${query}`);
  return app;
};

module.exports = { openApp };
