const { drag } = require('./support/gestures');
const { expect, test } = require('./support/test');
const { tour } = require('./support/tour');

const MINUTE = 60_000;
const days = (page) => page.getByTestId(/^day-\d/);

test.describe('with location granted', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 54.8972, longitude: 23.912 },
  });

  test('acceptance 1: Home shows the nearest place, 48 hours and 10 days', async ({
    open,
    page,
  }) => {
    const app = await open({ build: 'demo' });
    await app.tap('use-my-location');
    await expect(app.id('place-name')).toHaveText('Kaunas');
    await expect(app.id('current-temperature')).toHaveText(/^−?\d+°$/);
    await expect(app.id('hour')).toHaveCount(48);
    await expect(days(page)).toHaveCount(10);
    await expect(app.id('demo-mark')).toBeVisible();
    expect(app.lhmt.requests).toEqual([]);
  });

  test('a first live Home costs at most 7 requests, and reopening none', async ({
    open,
    page,
  }) => {
    const app = await open();
    await app.tap('use-my-location');
    await expect(app.id('current-temperature')).toHaveText('4°');
    await expect(app.id('warnings-status')).toContainText('No warnings');
    await expect(days(page).first()).toBeVisible();
    const requests = [...app.lhmt.requests];
    expect(requests.length).toBeLessThanOrEqual(7);
    expect(requests.join()).not.toMatch(/54\.89|23\.91/);

    await page.reload();
    await expect(app.id('current-temperature')).toHaveText('4°');
    await page.waitForTimeout(1000);
    expect(app.lhmt.requests).toEqual(requests);
    expect(
      await page.evaluate(() => JSON.stringify(localStorage))
    ).not.toContain('54.8972');
  });
});

test('acceptance 2: with location denied, "kaun" leads to Home for Kaunas', async ({
  open,
  context,
}) => {
  await context.grantPermissions([]);
  const app = await open();
  await app.tap('use-my-location');
  await expect(app.id('search-input')).toBeFocused();
  await app.pick('kaun', 'kaunas');
  await expect(app.id('place-name')).toHaveText('Kaunas');
  await expect(app.id('current-temperature')).toHaveText('4°');
});

test('acceptance 3: history shows Šiauliai and can be cleared', async ({
  open,
}) => {
  const app = await open();
  await app.start('siau', 'siauliai');
  await app.tap('open-search');
  await expect(app.id('history-siauliai')).toContainText('Šiauliai');
  await app.tap('clear-history');
  await expect(app.id('history-siauliai')).toHaveCount(0);
});

test.describe('with three saved places', () => {
  test.use({ hasTouch: true });
  const openPlaces = async (open) => {
    const app = await open();
    await app.start();
    await app.add('viln', 'vilnius');
    await app.add('alyt', 'alytus');
    await app.tap('open-places');
    return app;
  };
  const listed = (page) => page.getByTestId(/^place-(kaunas|vilnius|alytus)$/);
  const reopen = async (app) => {
    await app.page.reload();
    await app.tap('open-places');
  };

  test('acceptance 4: a swipe deletes one, also after a restart', async ({
    open,
    page,
  }) => {
    const app = await openPlaces(open);
    await drag(page, app.id('place-vilnius'), { dx: -220 });
    await expect(listed(page)).toHaveCount(2);
    await reopen(app);
    await expect(listed(page)).toHaveText([/Kaunas/, /Alytus/]);
  });

  test('a swipe with the mouse deletes too, and can be undone', async ({
    open,
    page,
  }) => {
    const app = await openPlaces(open);
    await page.waitForTimeout(800);
    const { y } = await app.id('place-kaunas').boundingBox();
    await page.mouse.move(330, y + 20);
    await page.mouse.down();
    await page.mouse.move(90, y + 20, { steps: 12 });
    await page.mouse.up();
    await expect(listed(page)).toHaveCount(2);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(listed(page)).toHaveCount(3);
  });

  test('a swipe deletes at once, also if another place is opened straight after', async ({
    open,
    page,
  }) => {
    const app = await openPlaces(open);
    await drag(page, app.id('place-vilnius'), { dx: -220 });
    await app.tap('place-kaunas');
    await expect(app.id('place-name')).toHaveText('Kaunas');
    await reopen(app);
    await expect(listed(page)).toHaveText([/Kaunas/, /Alytus/]);
  });

  test('a drag reorders, also after a restart', async ({ open, page }) => {
    const app = await openPlaces(open);
    await drag(page, app.id('place-kaunas'), { dy: 125, hold: 700 });
    await expect(listed(page)).toHaveText([/Vilnius/, /Alytus/, /Kaunas/]);
    await reopen(app);
    await expect(listed(page)).toHaveText([/Vilnius/, /Alytus/, /Kaunas/]);
  });
});

test('acceptance 5: an orange warning gives the banner and exactly one push', async ({
  open,
  page,
}) => {
  const pushes = [];
  await page.exposeFunction('onPush', (title) => pushes.push(title));
  await page.addInitScript(() => {
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title) {
        window.onPush(title);
      }
    };
  });
  const app = await open({ build: 'demo', now: '2027-01-06T10:00:00Z' });
  await app.start();
  await app.tap('tab-warnings');
  await app.tap('notify-toggle');
  await expect(app.id('notify-toggle')).toBeChecked();
  expect(pushes).toEqual([]);

  await page.goto(`${page.url()}?scenario=storm`);
  await app.tap('refresh');
  await expect(app.id('warning-banner')).toContainText('Orange warning');
  await expect.poll(() => pushes).toEqual(['Demo data · Orange warning: Wind']);
  await app.skip(11 * MINUTE);
  await page.reload();
  await app.tap('refresh');
  await app.tap('warning-banner');
  await expect(page.getByText(/Last checked 12:1\d/)).toBeVisible();
  expect(pushes).toHaveLength(1);
});

test('acceptance 6: offline, cached data shows with the bar and the radar its placeholder', async ({
  open,
  page,
  context,
}) => {
  const app = await open({ now: '2027-01-06T10:00:00Z' });
  await app.start();
  await expect(app.id('current-temperature')).toHaveText('4°');
  await expect(days(page).first()).toBeVisible();
  await context.setOffline(true);
  await app.skip(45 * MINUTE);
  await page.reload();
  await expect(app.id('offline-bar')).toHaveText(/^Offline – updated 12:0\d$/);
  await expect(app.id('current-temperature')).toHaveText('4°');
  await expect(app.id('day-2027-01-07')).toBeVisible();
  await app.tap('tab-maps');
  await expect(app.id('map-offline')).toHaveText(
    'The radar needs a connection.'
  );
});

test('acceptance 7: 5 m/s shows as 18 km/h everywhere', async ({
  open,
  page,
}) => {
  const app = await open();
  await app.start();
  await expect(app.id('fact-wind')).toContainText('5 m/s');
  await app.tap('tab-more');
  await app.tap('open-settings');
  await app.tap('wind-kmh');
  await page.reload();
  const expectKmh = async (locator, text) => {
    await expect(locator.first()).toContainText(text);
    expect(await page.locator('#root').innerHTML()).not.toMatch(
      /m\/s|per second/
    );
  };
  await expectKmh(app.id('fact-wind'), '18 km/h');
  await expectKmh(app.id('fact-gusts'), '36 km/h');
  await days(page).nth(1).click();
  await expectKmh(app.id('hour-row'), '18(36)');
  await app.tap('back');
  await app.tap('open-on-this-day');
  await expectKmh(page.getByTestId(/^year-/), /18$/);
});

test('acceptance 8: dark is used on every screen and kept after a restart', async ({
  open,
  page,
}) => {
  const app = await open({ build: 'demo' });
  await app.start();
  await app.tap('tab-more');
  await app.tap('open-settings');
  await app.tap('theme-dark');
  // Only the settings are kept, so that the tour starts from first run.
  await page.evaluate(() => localStorage.removeItem('demo:user:places'));
  await page.reload();
  await tour(app, async (name) => {
    // The topmost colour down the screen's left edge, where no button is.
    const grounds = await page.evaluate(() =>
      [20, 200, 400, 600, 800].map((y) =>
        document
          .elementsFromPoint(2, y)
          .map((element) => getComputedStyle(element).backgroundColor)
          .find((colour) => colour.startsWith('rgb('))
      )
    );
    expect(
      grounds.filter((colour) => /^rgb\((1[2-9]|2\d)\d/.test(colour)),
      name
    ).toEqual([]);
  });
});

test('the System theme follows the device live', async ({ open, page }) => {
  const app = await open();
  await app.start();
  const bar = page.getByRole('tablist');
  await expect(bar).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(bar).toHaveCSS('background-color', 'rgb(16, 17, 19)');
});

test('acceptance 9: name days on 1 March, the public holiday on 16 February', async ({
  open,
}) => {
  const app = await open({ now: '2027-02-28T22:30:00Z' });
  await app.start();
  await app.tap('tab-more');
  await app.tap('open-calendar');
  await expect(app.id('calendar-names')).toContainText('Albinas');
  for (let step = 0; step < 13; step++) await app.tap('previous-day');
  await expect(app.id('feast-holiday')).toContainText(
    'Day of Restoration of the State of Lithuania'
  );
});

test('acceptance 10: On This Day lists earlier years and marks the records', async ({
  open,
  page,
}) => {
  const app = await open({ build: 'demo', now: '2027-01-06T10:00:00Z' });
  await app.start();
  await app.tap('open-on-this-day');
  await expect(page.getByTestId(/^year-/)).toHaveCount(10);
  await expect(app.id('year-2017')).toHaveText(
    /^2017−?\d+\.\d°−?\d+\.\d°\d+\.\d/
  );
  const highs = (await page.getByTestId(/^year-/).allTextContents()).map(
    (row) => parseFloat(row.slice(4).replace('−', '-'))
  );
  await expect(
    app
      .id('record')
      .getByText(
        `${Math.max(...highs)
          .toFixed(1)
          .replace('-', '−')}°`
      )
      .first()
  ).toBeVisible();
});

test('acceptance 11: a failing AI stand-in hides its card alone', async ({
  open,
  page,
}) => {
  const app = await open({ build: 'demo', query: '?scenario=summary-down' });
  await app.start();
  await expect(app.id('air-card')).toContainText('UV index');
  await expect(days(page)).toHaveCount(10);
  await expect(app.id('summary')).toHaveCount(0);
  await page.goto(page.url().split('?')[0]);
  await expect(app.id('summary')).toContainText('Generated by AI');
});

test('acceptance 12: a road pin opens its sheet', async ({ open }) => {
  const app = await open({ build: 'demo', now: '2027-01-06T10:20:00Z' });
  await app.start();
  await app.tap('tab-maps');
  await app.tap('map-roads');
  await app.map().getByRole('button', { name: 'A2 Ukmergė' }).click();
  await expect(app.id('station-sheet')).toHaveText(
    /A2 Ukmergė.*Surface temperature−?\d+\.\d°Surface state(Dry|Wet|Icy).*Observed12:00/
  );
});
