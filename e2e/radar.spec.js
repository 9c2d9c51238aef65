const { labelsOn, MINUTE, openMap, overlapsAmong } = require('./support/maps');
const { expect, test } = require('./support/test');

const asked = (app) =>
  app.lhmt.requests.filter((url) => url.includes('Radar')).length;
const expectAsked = (app, count) => expect.poll(() => asked(app)).toBe(count);
const rain = (app) => app.map().locator('canvas');

const openRadar = async (open, options) => {
  const app = await openMap(open, 'radar', options);
  await app.id('radar-time').waitFor();
  return app;
};

const scrubToStart = (app) =>
  app.id('radar-slider').click({ position: { x: 1, y: 22 } });

test('it loads a few frames, the rest once played, and none while hidden', async ({
  open,
}) => {
  const app = await openRadar(open, {
    prepare: (opened) => {
      opened.hasRadarFrame = (url) => !/2027010610|202701060955/.test(url);
    },
  });
  await expect(app.id('radar-time')).toHaveText('11:50');
  await expectAsked(app, 5);
  await app.page.waitForTimeout(500);
  expect(asked(app)).toBe(5);
  await app.tap('radar-play');
  await expectAsked(app, 14);
  await expect(app.id('radar-time')).toHaveText(/11:[0-3]/);

  await app.tap('tab-more');
  await app.skip(6 * MINUTE);
  await app.page.waitForTimeout(500);
  expect(asked(app)).toBe(14);
  await app.tap('tab-maps');
  await expectAsked(app, 17);
});

test('paused on the oldest frame, it stays through refreshes', async ({
  open,
}) => {
  const app = await openRadar(open);
  await expectAsked(app, 3);
  await scrubToStart(app);
  await expect(app.id('radar-slider')).toHaveAttribute('aria-valuemax', '11');
  await scrubToStart(app);
  await expect(app.id('radar-time')).toHaveText('11:05');
  for (const [minutes, total] of [
    [5, 13],
    [60, 25],
  ]) {
    await app.skip(minutes * MINUTE);
    await expectAsked(app, total);
    await expect(app.id('radar-slider')).toHaveAttribute('aria-valuenow', '0');
    await expect(app.id('radar-time')).toHaveText('11:05');
    await expect(rain(app)).toBeVisible();
  }
});

for (const [host, fault] of [
  ['slow', { status: 500, delay: 4000 }],
  ['failing', { status: 500 }],
]) {
  test(`after 3 hours away on a ${host} host, neither old times nor old rain show`, async ({
    open,
  }) => {
    const app = await openRadar(open);
    await app.tap('radar-play');
    await expectAsked(app, 12);
    await app.tap('tab-more');
    Object.assign(app, { hasRadarFrame: () => false, radarFault: fault });
    await app.skip(180 * MINUTE);
    await app.tap('tab-maps');
    await expect(
      fault.delay ? app.page.getByRole('progressbar') : app.id('radar-failure')
    ).toBeVisible();
    await expect(app.id('radar-time')).toHaveCount(0);
    await expect(rain(app)).toHaveCount(0);
  });
}

test('after an hour of failures the newest frame is marked old, with a retry', async ({
  open,
}) => {
  const app = await openRadar(open);
  await expectAsked(app, 3);
  await expect(app.id('radar-old')).toHaveCount(0);
  app.hasRadarFrame = () => false;
  await app.skip(60 * MINUTE);
  await expect(app.id('radar-old')).toHaveText(/\(12:00\) is old\.Try again/);
  await expect(app.id('radar-time')).toHaveCSS('color', 'rgb(184, 2, 24)');
  await expect(rain(app)).toBeVisible();
  app.hasRadarFrame = () => true;
  await app.id('radar-old').getByRole('button').click();
  await expect(app.id('radar-time')).toHaveText('13:00');
  await expect(app.id('radar-old')).toHaveCount(0);
});

for (const status of [500, 404]) {
  test(`a day of ${status}s costs few requests, and a retry by hand works at once`, async ({
    open,
  }) => {
    const app = await openMap(open, 'radar', {
      prepare: (opened) =>
        Object.assign(opened, {
          hasRadarFrame: () => false,
          radarFault: { status },
        }),
    });
    const retry = app.id('radar-failure').getByText('Try again');
    for (let minute = 0; minute < 24 * 60; minute += 10) {
      await retry.waitFor();
      await app.skip(10 * MINUTE);
      await app.page.waitForTimeout(30);
    }
    await retry.waitFor();
    expect(asked(app)).toBeGreaterThan(100);
    expect(asked(app)).toBeLessThan(250);
    app.hasRadarFrame = () => true;
    await retry.click();
    await expect(app.id('radar-time')).toBeVisible();
  });
}

test('it zooms around the shown place, and names more towns as room allows', async ({
  open,
}) => {
  const app = await openRadar(open);
  const offCentre = async () => {
    const [map, here] = await Promise.all([
      app.id('map-page').boundingBox(),
      app.map().locator('.here').boundingBox(),
    ]);
    return Math.hypot(
      map.x + map.width / 2 - here.x - here.width / 2,
      map.y + map.height / 2 - here.y - here.height / 2
    );
  };
  await expect.poll(offCentre).toBeLessThan(3);
  const before = await labelsOn(app);
  expect(before.length).toBeGreaterThan(20);
  expect(overlapsAmong(before)).toEqual([]);

  await app.map().getByRole('button', { name: 'Zoom in' }).click();
  await expect
    .poll(async () => (await labelsOn(app)).length)
    .toBeGreaterThan(before.length);
  await expect.poll(offCentre).toBeLessThan(3);
  await expect(app.id('radar-key')).toHaveText(/Light.*heavy.*Beyond radar/);
});

test.describe('in the dark theme', () => {
  test.use({ colorScheme: 'dark' });

  /** The frame's own pixels cannot be read, so a screenshot's are. */
  const coloursOf = async (app) => {
    const picture = await app.id('map-page').screenshot();
    return app.page.evaluate(
      async (bytes) => {
        const image = await createImageBitmap(
          new Blob([Uint8Array.from(bytes)])
        );
        const { width, height } = image;
        const context = new OffscreenCanvas(width, height).getContext('2d');
        context.drawImage(image, 0, 0);
        const { data } = context.getImageData(0, 0, width, height);
        const shares = { pale: 0, dim: 0, rain: 0 };
        for (let at = 0; at < data.length; at += 4) {
          const [red, green] = data.subarray(at);
          const share = 4 / data.length;
          if (red > 150) shares.pale += share;
          else if (red > 50 && red < 65) shares.dim += share;
          else if (red < 20 && green > 130 && green < 145) shares.rain += share;
        }
        return shares;
      },
      [...picture]
    );
  };

  test('the grey beyond the range is dim, and rain keeps its colour', async ({
    open,
  }) => {
    const app = await openRadar(open);
    await app.map().getByRole('button', { name: 'Zoom out' }).click();
    await expect
      .poll(async () => (await coloursOf(app)).dim)
      .toBeGreaterThan(0.2);
    const shares = await coloursOf(app);
    expect(shares.pale).toBeLessThan(0.03);
    expect(shares.rain).toBeGreaterThan(0.005);
  });
});

test('a pause does not outlast the visit', async ({ open }) => {
  const app = await openRadar(open);
  await scrubToStart(app);
  await expect(app.id('radar-time')).toHaveText('11:05');
  await app.tap('tab-more');
  await app.skip(30 * MINUTE);
  await app.tap('tab-maps');
  await expect(app.id('radar-time')).toHaveText('12:30');
});

test('the slider holds still as frames load, and past midnight', async ({
  open,
}) => {
  const app = await openRadar(open, { now: '2027-01-06T22:06:00Z' });
  const slider = app.id('radar-slider');
  await expect(slider).toHaveAttribute('aria-valuenow', '11');
  const before = await slider.boundingBox();
  await scrubToStart(app);
  await expect(app.id('radar-time')).toHaveText('yesterday 23:10');
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  expect(await slider.boundingBox()).toEqual(before);
});

test('its failure is listed in About', async ({ open }) => {
  const app = await openMap(open, 'radar', {
    prepare: (opened) => (opened.hasRadarFrame = () => false),
  });
  await app.id('radar-failure').waitFor();
  await app.tap('tab-more');
  await app.tap('open-about');
  await expect(app.id('logged-failure')).toContainText('radar');
});

test('names drawn while it is hidden are laid out once it is shown', async ({
  open,
}) => {
  const app = await openRadar(open);
  await app.tap('tab-home');
  await app.add('viln', 'vilnius');
  await app.tap('tab-maps');
  await expect(async () => {
    const labels = await labelsOn(app);
    expect(labels.length).toBeGreaterThan(5);
    expect(overlapsAmong(labels)).toEqual([]);
  }).toPass({ timeout: 5000 });
});
