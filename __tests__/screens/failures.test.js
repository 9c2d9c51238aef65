import { screen, within } from '@testing-library/react-native';
import { clearCache } from '@store/resources/resourceThunks';
import { createFakeLhmt } from '../support/fakeLhmt';
import { HOUR, id, launchAt, maybe, pull, tap } from '../support/renderApp';

const replyAt = (time, path) =>
  createFakeLhmt(() => Date.parse(time)).respond(path).body;
const FORECAST = '/v1/places/kaunas/forecasts/long-term';
const openAbout = async () => {
  await tap('tab-more');
  await tap('open-about');
};

test('a forecast issued four days ago shows its issue time as old', async () => {
  const lhmt = createFakeLhmt();
  lhmt.faults = {
    'long-term': { body: replyAt('2027-01-03T10:00:00Z', FORECAST) },
  };
  await launchAt('kaunas', { lhmt });
  expect(screen.getByText('Updated 3 Jan 12:00')).toHaveStyle({
    color: '#B80218',
  });
});

test('offline, the bar and Day Detail give the forecast’s age, not the observation’s', async () => {
  const { lhmt, device, restart } = await launchAt('kaunas');
  lhmt.faults = { 'long-term': { status: 500 } };
  await restart(27 * HOUR);
  device.online = false;
  await restart();
  expect(id('offline-bar')).toHaveTextContent(
    'Offline – updated yesterday 12:00'
  );
  await tap('day-2027-01-09');
  expect(id('forecast-age')).toHaveTextContent('Updated yesterday 12:00');
});

test('a retry during a pause says until when', async () => {
  const { lhmt } = await launchAt('kaunas');
  lhmt.faults = {
    'long-term': { status: 429, headers: { 'retry-after': '3600' } },
  };
  await pull();
  expect(id('forecast-failure')).toHaveTextContent(/wait until 13:21/);
  await tap(within(id('forecast-failure')).getByText('Try again'));
  expect(id('toast')).toHaveTextContent(/wait until 13:21/);
});

test('Day Detail says "loading", and not "No data", while it loads', async () => {
  const { lhmt, dispatch } = await launchAt('kaunas');
  await tap('day-2027-01-08');
  lhmt.faults = { 'long-term': { delay: 8000 } };
  await dispatch(clearCache());
  expect(screen.getByLabelText('Loading')).toBeTruthy();
  expect(screen.queryByText('No data')).toBeNull();
});

test('a cut settings record is told of, with the notifications that it cost', async () => {
  const { device, restart } = await launchAt('kaunas');
  await tap('notify-accept');
  device.disk.set(
    'live:user:settings',
    device.disk.get('live:user:settings').slice(0, 40)
  );
  await restart();
  expect(id('storage-damaged')).toHaveTextContent(
    /Warning notifications are now off/
  );
  await tap(within(id('storage-damaged')).getByText('OK'));
  expect(maybe('storage-damaged')).toBeNull();
});

test('About lists failures to share, and links to the privacy policy', async () => {
  const privacyUrl = 'https://example.test/privacy';
  const { lhmt, device } = await launchAt('kaunas', { build: { privacyUrl } });
  lhmt.faults = { 'long-term': { status: 502 } };
  await pull();
  await openAbout();
  expect(id('logged-failure')).toHaveTextContent(
    /7 Jan 12:20 · forecast.*long-term · HTTP 502/
  );
  await tap('share-failures');
  await tap('privacy-policy');
  expect(device).toMatchObject({
    shared: [expect.stringContaining('HTTP 502')],
    urlsOpened: [privacyUrl],
  });
});

test('an outage is one entry a kind, and nothing in the list places the user', async () => {
  const stored = [
    [
      'readings',
      'https://api.meteo.lt/v1/stations/nidos-ams/observations/latest',
      'Not JSON: {"station":{"code":"nidos-ams"',
    ],
    [
      'read the cache',
      undefined,
      'Error: no row live:cache:forecast:neringa-nida',
    ],
  ].map(([task, address, cause]) => ({ at: 0, task, address, cause }));
  const record = JSON.stringify({
    version: 1,
    state: { log: stored, pauses: {} },
  });
  const { lhmt, device } = await launchAt('kaunas', {
    disk: new Map([['live:user:failures', record]]),
  });
  lhmt.faults = { observations: { status: 503 }, 'long-term': { status: 503 } };
  await pull();
  await tap('open-on-this-day');
  await tap('tab-maps');
  await tap('map-europe');
  await openAbout();
  await tap('share-failures');
  expect(screen.getAllByTestId('logged-failure')).toHaveLength(5);
  expect(device.shared[0]).toMatch(/climateDay\n.*×10/);
  expect(device.shared[0]).not.toMatch(/nid|kaun/i);
  expect(id('toast')).toHaveTextContent(/copied/);
});

test('Europe gives the age of figures that could not be renewed', async () => {
  const { lhmt, resume } = await launchAt('kaunas');
  await tap('tab-maps');
  await tap('map-europe');
  lhmt.faults = { 'long-term': { status: 500 } };
  await resume(72 * HOUR);
  expect(id('europe-age')).toHaveTextContent('Updated 7 Jan 12:00');
});
