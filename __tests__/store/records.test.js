import { acceptDamage } from '@store/records/recordThunks';
import { clearCache } from '@store/resources/resourceThunks';
import { settingsChanged } from '@store/settings/settingsSlice';
import { createPhone, pass } from './app';

const PLACES = 'live:user:places';

let phone;
let disk;
const problemOf = (app) => app.getState().storage.problem;
const codesAfterRestart = async () => (await phone.launch()).savedCodes();

/** Swaps a storage call until the returned function is called. */
const tamper = (method, replacement) => {
  const real = phone.platform.storage[method];
  phone.platform.storage[method] = (...args) => replacement(real, ...args);
  return () => (phone.platform.storage[method] = real);
};
const refuse = () => Promise.reject(new Error('storage'));

beforeEach(async () => {
  phone = createPhone();
  disk = phone.device.disk;
  const app = await phone.launch();
  await app.pick('vilnius', 'kaunas');
  app.dispatch(settingsChanged({ theme: 'dark' }));
  await app.openHome('kaunas');
});

test('a first start writes nothing', async () => {
  phone = createPhone();
  await phone.launch();
  expect(phone.device.disk.size).toBe(0);
});

test('records survive a restart and Clear cache', async () => {
  const before = phone.stored(':user:');
  expect(await (await phone.launch()).dispatch(clearCache())).toBe(true);
  await pass();
  expect(phone.stored(':user:')).toEqual(before);
  expect(Object.keys(phone.stored(':cache:'))).toEqual([
    'live:cache:warnings:all',
  ]);
  expect(await codesAfterRestart()).toEqual(['vilnius', 'kaunas']);
});

test('writes that hang are noticed, hold up no later one, and undo none when they end', async () => {
  const app = await phone.launch();
  const hung = [];
  const mend = tamper(
    'setItem',
    (setItem, ...args) =>
      new Promise((resolve) => hung.unshift(() => resolve(setItem(...args))))
  );
  await app.pick('alytus');
  await pass(5000);
  expect(problemOf(app)).toBe('unsaved');

  mend();
  await app.pick('utena');
  await pass(5000);
  const all = ['vilnius', 'kaunas', 'alytus', 'utena'];
  expect(problemOf(app)).toBeNull();
  expect(await codesAfterRestart()).toEqual(all);
  hung.forEach((end) => end());
  await pass();
  expect(await codesAfterRestart()).toEqual(all);
});

describe('a corrupt record', () => {
  test.each(['{"version":1,"state":{"sav', '', 'null', '[]', '{"state":7}'])(
    '%j spoils no other, and is copied aside before it is replaced',
    async (text) => {
      disk.set(PLACES, text);
      const app = await phone.launch();
      await app.keepUpInBackground();
      expect(app.getState().settings.theme).toBe('dark');
      expect(disk.get(PLACES)).toBe(text);

      await app.pick('alytus');
      expect(disk.get(`${PLACES}:damaged`)).toBe(text);
      expect(await codesAfterRestart()).toEqual(['alytus']);
    }
  );

  test.each([
    ['places', 'damagedPlaces'],
    ['settings', 'damagedSettings'],
  ])(
    'of %s is told of at each start, until the user has seen it',
    async (name, flag) => {
      const key = `live:user:${name}`;
      const cut = disk.get(key).slice(0, 30);
      disk.set(key, cut);
      await phone.launch();
      const app = await phone.launch();
      expect(app.getState().storage[flag]).toBe(true);
      await app.dispatch(acceptDamage());
      expect(app.getState().storage[flag]).toBe(false);
      expect((await phone.launch()).getState().storage[flag]).toBe(false);
      expect(disk.get(`${key}:damaged`)).toBe(cut);
    }
  );

  test('keeps the rows that can be read', async () => {
    const record = JSON.parse(disk.get(PLACES));
    record.state.saved[0].place.lat = 'north';
    disk.set(PLACES, JSON.stringify(record));
    expect(await codesAfterRestart()).toEqual(['kaunas']);
  });

  test('that reads well the second time loses nothing', async () => {
    const mend = tamper('getItem', async () => '{"ver');
    const app = await phone.launch();
    mend();
    await app.pick('alytus');
    expect(await codesAfterRestart()).toEqual(['vilnius', 'kaunas', 'alytus']);
  });
});

test('a change after a failed read joins what the disk holds', async () => {
  const before = phone.stored(':user:');
  const mend = tamper('getItem', refuse);
  const app = await phone.launch();
  await app.pick('alytus');
  app.dispatch(settingsChanged({ windUnit: 'kmh' }));
  await pass();
  expect(problemOf(app)).toBe('unreadable');
  expect(app.savedCodes()).toEqual(['alytus']);
  expect(phone.stored(':user:')).toEqual(before);

  mend();
  await app.syncRecords();
  expect(problemOf(app)).toBeNull();
  const restarted = await phone.launch();
  expect(restarted.savedCodes()).toEqual(['vilnius', 'kaunas', 'alytus']);
  expect(restarted.getState().settings).toMatchObject({
    theme: 'dark',
    windUnit: 'kmh',
  });
});

test.each([1, 2, 5])(
  'a database locked for %d writes costs no cache',
  async (count) => {
    const cached = phone.stored(':cache:');
    const app = await phone.launch();
    let locked = count;
    tamper('setItem', async (setItem, key, text) => {
      if (key === PLACES && locked-- > 0) throw new Error('database is locked');
      return setItem(key, text);
    });
    await app.pick('alytus');
    await app.syncRecords();
    expect(await codesAfterRestart()).toEqual(['vilnius', 'kaunas', 'alytus']);
    expect(phone.stored(':cache:')).toEqual(cached);
  }
);

describe('a full disk', () => {
  const fullOfWeather = (setItem, ...args) =>
    Object.keys(phone.stored(':cache:forecast')).length
      ? refuse()
      : setItem(...args);

  test('gives up cached weather for a record', async () => {
    const app = await phone.launch();
    tamper('setItem', fullOfWeather);
    await app.pick('alytus');
    expect(problemOf(app)).toBeNull();
    expect(await codesAfterRestart()).toEqual(['vilnius', 'kaunas', 'alytus']);
    expect(Object.keys(phone.stored(':cache:'))).toEqual([
      'live:cache:warnings:all',
    ]);
  });

  test('does the same where the record was corrupt', async () => {
    disk.set(PLACES, '{"ver');
    const app = await phone.launch();
    tamper(
      'setItem',
      async (setItem, key, text) =>
        key.startsWith(PLACES) && fullOfWeather(setItem, key, text)
    );
    await app.pick('alytus');
    expect(await codesAfterRestart()).toEqual(['alytus']);
  });

  test('is reported, shows weather still, and saves once there is room', async () => {
    const app = await phone.launch();
    const mend = tamper('setItem', refuse);
    await app.pick('alytus');
    await app.openHome('alytus');
    expect(problemOf(app)).toBe('unsaved');
    expect(app.resource('forecast', 'alytus').value.placeCode).toBe('alytus');

    mend();
    await app.syncRecords();
    expect(problemOf(app)).toBeNull();
    expect(await codesAfterRestart()).toEqual(['vilnius', 'kaunas', 'alytus']);
  });
});

test('a record from a newer version is used, but never written over', async () => {
  const newer = JSON.stringify({ ...JSON.parse(disk.get(PLACES)), version: 2 });
  disk.set(PLACES, newer);
  const app = await phone.launch();
  await app.pick('alytus');
  expect(problemOf(app)).toBe('newer');
  expect(app.savedCodes()).toEqual(['vilnius', 'kaunas', 'alytus']);
  expect(disk.get(PLACES)).toBe(newer);
});

test('the demo and the live app share nothing', async () => {
  const live = phone.stored('live:');
  phone.lhmt.requests = [];
  phone.platform.build.demo = true;
  const demo = await phone.launch();
  expect(demo.savedCodes()).toEqual([]);
  await demo.pick('kaunas');
  await demo.openHome('kaunas');
  const demoForecast = demo.resource('forecast', 'kaunas').value;
  expect(phone.lhmt.requests).toEqual([]);
  expect(phone.device.widgets.at(-1).placeName).toMatch(/^Demo/);

  phone.platform.build.demo = false;
  const app = await phone.launch();
  expect(app.resource('forecast', 'kaunas').value).not.toEqual(demoForecast);
  await demo.dispatch(clearCache());
  expect(phone.stored('live:')).toEqual(live);
});
