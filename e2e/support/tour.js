const HOUR = 3_600_000;

/** Warnings of every level, one of them in two parts, around `now`. */
const sampleAlerts = (now) => {
  const at = (hours) => Math.floor(now / HOUR + hours) * HOUR;
  const kaunas = ['Kauno apskritis', 'Alytaus apskritis'];
  return [
    { areas: kaunas, from: at(-1), to: at(5) - 1000 },
    { areas: kaunas, from: at(5), to: at(14), text: 'Gusts of 22 m/s.' },
    {
      areas: kaunas,
      from: at(20),
      to: at(30),
      phenomenon: 'freezing-rain',
      severity: 'Moderate',
      text: '',
    },
    {
      areas: ['Klaipėdos apskritis'],
      from: at(1),
      to: at(9),
      phenomenon: 'snowstorm',
      severity: 'Extreme',
    },
  ];
};

/** Walks through every screen from first run, calling `visit` at each. */
const tour = async (app, visit) => {
  const stop = async (name, ready) => {
    await (typeof ready === 'string' ? app.id(ready) : ready).first().waitFor();
    await visit(name);
  };
  await stop('welcome', 'choose-place');
  await app.tap('choose-place');
  await stop('search-empty', 'town-vilnius');
  await app.id('search-input').fill('ka');
  await stop('search', 'search-result-kaunas');
  await app.pick('alyt', 'alytus');
  await stop('home', 'current-temperature');
  await app.id('open-on-this-day').scrollIntoViewIfNeeded();
  await stop('home-cards', 'air-card');
  await app.tap('open-on-this-day');
  await stop('on-this-day', app.page.getByTestId(/^year-/).nth(9));
  await app.tap('back');
  await app.page
    .getByTestId(/^day-2/)
    .nth(1)
    .click();
  await stop('day', app.id('day-chart').locator('canvas'));
  await app.tap('back');
  await app.add('kaun', 'kaunas');
  await app.tap('open-places');
  await stop('places', 'place-kaunas');
  await app.tap('edit-places');
  await stop('places-edit', 'delete-kaunas');
  await app.tap('place-kaunas');
  await app.tap('tab-warnings');
  await stop('warnings', 'warning');
  await app.tap('tab-maps');
  await stop('radar', 'radar-time');
  await app.tap('map-europe');
  await stop(
    'europe',
    app.map().getByRole('img', { name: /^Li?ublin\w*, .*\d/ })
  );
  await app.tap('map-roads');
  await stop('roads', app.map().locator('.pin'));
  await app.map().locator('.pin').first().click();
  await stop('road-sheet', app.id('station-sheet').getByText(/°/));
  await app.tap('tab-more');
  await stop('more', 'open-water');
  for (const [name, ready] of [
    ['water', app.id('water-list').getByText(/°/)],
    ['calendar', 'calendar-names'],
    ['settings', 'theme-dark'],
    ['about', app.page.getByText(/ODbL/)],
  ]) {
    await app.tap(`open-${name}`);
    await stop(name, ready);
    await app.tap('back');
  }
};

/** As a browser's font size setting does. */
const doubleTextSize = (page) =>
  page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('html { font-size: 32px }');
    document.adoptedStyleSheets = [sheet];
  });

module.exports = { doubleTextSize, sampleAlerts, tour };
