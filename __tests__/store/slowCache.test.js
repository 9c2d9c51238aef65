// A cache that is slow or fails to be read still holds what is known.
import { HOUR, MINUTE, SECOND } from '@config/durations';
import { clearCache } from '@store/resources/resourceThunks';
import { delay } from '@utils/async';
import { warningFile } from '../support/fakeLhmt';
import { createPhone, NOW, pass, town } from './app';

let phone;
beforeEach(async () => {
  phone = createPhone();
  phone.lhmt.alerts = [
    { areas: ['Lietuva'], severity: 'Extreme', from: NOW, to: NOW + 9 * HOUR },
  ];
  const app = await phone.launch();
  await app.pick('kaunas');
  await app.openHome('kaunas');
  await pass(HOUR);
});

/** Gives a function that mends the disk. */
const beforeCacheReads = (fault) => {
  const { storage } = phone.platform;
  const { getItem } = storage;
  storage.getItem = async (key) => {
    if (key.includes(':cache:')) await fault();
    return getItem(key);
  };
  return () => (storage.getItem = getItem);
};
const failing = () => Promise.reject(new Error('I/O'));
const openHome = async () => {
  const opening = phone
    .launch()
    .then((app) => app.openHome('kaunas').then(() => app));
  await pass(40 * SECOND);
  return opening;
};
const levelsIn = (app) =>
  app.resource('warnings').value?.alerts.map(({ level }) => level);

test.each([
  ['times out', { delay: MINUTE }],
  ['fails at once', { status: 500 }],
])('a read of 3 s lands, for every kind, where LHMT %s', async (_, fault) => {
  beforeCacheReads(() => delay(3 * SECOND));
  phone.lhmt.faults = { 'meteo.lt': fault };
  const app = await openHome();
  expect(levelsIn(app)).toEqual(['red']);
  for (const request of [
    ['warnings'],
    ['forecast', 'kaunas'],
    ['readings', town('kaunas')],
  ])
    expect(app.resource(...request)).toMatchObject({
      fetchedAt: NOW,
      failure: { kind: expect.any(String) },
    });
});

test('a failed read is tried again at Retry, and blanks no widget', async () => {
  const mend = beforeCacheReads(failing);
  phone.lhmt.faults = { 'meteo.lt': { status: 500 } };
  const app = await openHome();
  expect(levelsIn(app)).toBeUndefined();
  expect(phone.device.widgets).not.toContain(null);
  mend();
  await app.refresh('warnings', null, true);
  expect(levelsIn(app)).toEqual(['red']);
});

describe.each([
  ['a doubted file', { pavojingi: { body: { phenomenon_groups: [7] } } }],
  [
    'an older file',
    { list_JSON: { body: [warningFile(NOW - HOUR)] }, pavojingi: { body: [] } },
  ],
])('%s', (_, faults) => {
  beforeEach(() => {
    phone.lhmt.faults = faults;
  });

  test('that comes before a slow read lifts nothing', async () => {
    const mend = beforeCacheReads(() => delay(5 * SECOND));
    expect(levelsIn(await openHome())).toEqual(['red']);
    mend();
    expect(levelsIn(await phone.launch())).toEqual(['red']);
  });

  test('is not written over an unread cache', async () => {
    const before = phone.stored(':cache:');
    const mend = beforeCacheReads(failing);
    const app = await openHome();
    expect(phone.stored(':cache:')).toEqual(before);
    mend();
    await app.openHome('kaunas');
    await pass();
    expect(levelsIn(app)).toEqual(['red']);
    expect(
      (await phone.launch()).resource('forecast', 'kaunas').fetchedAt
    ).toBe(NOW + HOUR);
  });
});

test('a reply is saved once a slow read has found nothing', async () => {
  phone.device.disk.delete('live:cache:warnings:all');
  const mend = beforeCacheReads(() => delay(5 * SECOND));
  await openHome();
  mend();
  expect(levelsIn(await phone.launch())).toEqual(['red']);
});

test('Clear cache, offline, keeps a known warning', async () => {
  phone.device.online = false;
  const app = await openHome();
  await app.dispatch(clearCache());
  expect(app.resource('forecast', 'kaunas').value).toBeUndefined();
  expect(levelsIn(app)).toEqual(['red']);
  expect(levelsIn(await phone.launch())).toEqual(['red']);
});
