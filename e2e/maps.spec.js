const { hasShared, readShared } = require('../__tests__/support/shared');
const { drag } = require('./support/gestures');
const { labelsOn, openMap, overlapsAmong } = require('./support/maps');
const { expect, test } = require('./support/test');

const TOWN_COUNT = 16;
const town = (app, name) =>
  app.map().getByRole('img', { name: new RegExp(`^${name}`) });

test.use({ viewport: { width: 320, height: 640 } });

test('Europe at 12:50 gives the precipitation of 12:00–13:00', async ({
  open,
}) => {
  const app = await openMap(open, 'europe', {
    now: '2027-01-06T10:50:00Z',
    prepare: ({ lhmt }) => {
      lhmt.step = (time) => ({
        totalPrecipitation: new Date(time).getUTCHours() === 11 ? 2.5 : 0.1,
      });
    },
  });
  await expect(town(app, 'Lublin')).toHaveText('6° 2.5 mm Lublin');
  await expect(app.id('europe-note')).toContainText(
    'temperature at 12:00 and precipitation for 12:00–13:00'
  );
});

test('Europe shows no dash while loading, and no label covers another', async ({
  open,
}) => {
  const app = await open();
  await app.start();
  app.lhmt.forecast = () => -12;
  app.lhmt.step = () => ({ totalPrecipitation: 1.2 });
  app.lhmt.faults = { 'long-term': { delay: 2500 } };
  await app.tap('tab-maps');
  await app.tap('map-europe');
  await expect(town(app, 'Lublin')).toHaveText('Lublin');
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await expect(app.map().locator('.weather b')).toHaveCount(TOWN_COUNT);
  const labels = await labelsOn(app);
  expect(overlapsAmong(labels)).toEqual([]);
  expect(labels).toHaveLength(TOWN_COUNT);
});

test('Roads marks the chosen pin, and names the cities among all the stations', async ({
  open,
}) => {
  const app = await openMap(open, 'roads', {
    prepare: ({ lhmt }) => {
      if (hasShared) lhmt.stations = readShared('lhmt/captures/stations.json');
    },
  });
  const chosen = app.map().getByRole('button', { pressed: true });
  await app.map().getByRole('button', { name: 'Varėnos AMS' }).press('Enter');
  await expect(chosen).toHaveAccessibleName('Varėnos AMS');
  await expect(app.id('station-sheet')).toContainText('4.2°');
  await expect(async () => {
    const pin = await chosen.boundingBox();
    const sheet = await app.id('station-sheet').boundingBox();
    expect(pin.y + pin.height / 2).toBeLessThan(sheet.y - 10);
  }).toPass({ timeout: 5000 });

  await app.id('station-sheet').getByRole('button', { name: 'Close' }).click();
  await expect(chosen).toHaveCount(0);
  const labels = await labelsOn(app);
  expect(overlapsAmong(labels)).toEqual([]);
  expect(labels.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['Vilnius', 'Kaunas', 'Klaipėda', 'Šiauliai'])
  );
});

test('another pin refills the sheet, and a tap outside or a pull anywhere closes it', async ({
  open,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const app = await openMap(open, 'roads');
  const sheet = app.id('station-sheet');
  const tapPin = (name) => app.map().getByRole('button', { name }).click();
  await tapPin('Šiaulių AMS');
  await tapPin('Klaipėdos AMS');
  await expect(sheet).toContainText('Klaipėdos');
  await page.mouse.click(300, 150);
  await expect(sheet).toHaveCount(0);
  await tapPin('Šiaulių AMS');
  await drag(page, sheet.getByText('4.2°'), { dy: 90 });
  await expect(sheet).toHaveCount(0);
});
