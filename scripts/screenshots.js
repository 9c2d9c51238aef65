// Pictures of every screen in .cache/screenshots, from the builds that
// `npm run e2e` leaves. Arguments pick variants: en-light-390, lt-dark-320-large.
const { chromium } = require('@playwright/test');
const { openApp } = require('../e2e/support/app');
const { launchOptions } = require('../e2e/support/browser');
const { doubleTextSize, sampleAlerts, tour } = require('../e2e/support/tour');

const HEIGHTS = { 320: 640, 390: 844, 820: 1100 };

const capture = async (browser, variant) => {
  const [locale, colorScheme, width, ...options] = variant.split('-');
  const page = await browser.newPage({
    locale,
    colorScheme,
    viewport: { width: Number(width), height: HEIGHTS[width] },
  });
  if (options.includes('large')) await doubleTextSize(page);
  const app = await openApp(page, {
    build: options.includes('demo') ? 'demo' : 'web',
    query: '?scenario=storm',
    prepare: ({ lhmt, time }) => {
      lhmt.alerts = sampleAlerts(time());
    },
  });
  let index = 10;
  await tour(app, async (name) => {
    await page.waitForTimeout(500);
    await page.screenshot({
      path: `.cache/screenshots/${variant}/${index++}-${name}.png`,
    });
  });
};

chromium
  .launch(launchOptions)
  .then((browser) =>
    Promise.all(
      process.argv.slice(2).map((variant) => capture(browser, variant))
    ).finally(() => browser.close())
  );
