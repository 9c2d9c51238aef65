// What each release stored. Never edit a fixture: a later format gets its own.
import { HOUR } from '@config/durations';
import storedV1 from '../fixtures/stored-v1.json';
import storedV2 from '../fixtures/stored-v2.json';
import storedV3 from '../fixtures/stored-v3.json';
import { createPhone, NOW, pass } from './app';

const phoneWith = (stored) =>
  createPhone({
    disk: new Map(
      Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)])
    ),
  });

const recordsIn = (stored) =>
  Object.fromEntries(
    Object.entries(stored)
      .filter(([key]) => key.includes(':user:'))
      .map(([key, { state }]) => [key.split(':')[2], state])
  );

test('release 1.0.0’s records and weather open whole', async () => {
  const app = await phoneWith(storedV1).launch();
  const { seenStorms, ...unchanged } = recordsIn(storedV1);
  expect(Object.keys(unchanged)).toHaveLength(4);
  expect(app.getState()).toMatchObject(unchanged);
  const [{ municipalities, ...storm }] = seenStorms.storms;
  expect(
    app.getState().seenStorms.told.filter(({ level }) => level === 'orange')
  ).toMatchObject(
    municipalities.map((municipality) => ({ ...storm, municipality }))
  );
  expect(app.getState().settings.notifyOffered).toBe(true);
  expect(app.resource('forecast', 'kaunas').value.points).toHaveLength(3);
  expect(app.resource('readings', { code: 'kaunas' }).value).toHaveLength(1);
});

test('release 1.1.0’s records and weather open whole', async () => {
  const app = await phoneWith(storedV2).launch();
  const { seenStorms, ...unchanged } = recordsIn(storedV2);
  expect(Object.keys(unchanged)).toHaveLength(5);
  expect(app.getState()).toMatchObject(unchanged);
  expect(
    app
      .getState()
      .seenStorms.told.filter(({ municipality }) => municipality === 'LT019')
  ).toMatchObject(seenStorms.places.at(-1).spells);
  for (const [key, kind, arg] of [
    ['forecast:kaunas', 'forecast', 'kaunas'],
    ['readings:kaunas', 'readings', { code: 'kaunas' }],
    ['warnings:all', 'warnings', null],
  ])
    expect(app.resource(kind, arg)).toMatchObject(
      storedV2[`live:cache:${key}`]
    );
});

test('release 1.2.0’s records and warnings open whole', async () => {
  const app = await phoneWith(storedV3).launch();
  expect(Object.keys(recordsIn(storedV3))).toHaveLength(6);
  expect(app.getState()).toMatchObject(recordsIn(storedV3));
  expect(app.resource('warnings')).toMatchObject(
    storedV3['live:cache:warnings:all']
  );
});

test.each([
  ['1.0.0', storedV1],
  ['1.1.0', storedV2],
  ['1.2.0', storedV3],
])('a storm that release %s told of is not told again', async (_, stored) => {
  const phone = phoneWith(stored);
  const app = await phone.launch();
  phone.lhmt.alerts = [
    { areas: ['Kauno apskritis'], from: NOW + HOUR / 2, to: NOW + 6 * HOUR },
  ];
  await pass(HOUR / 2);
  await app.keepUpInBackground();
  expect(phone.device.notifications).toEqual([]);
  phone.lhmt.alerts[0].severity = 'Extreme';
  await pass(HOUR / 2);
  await app.keepUpInBackground();
  expect(phone.device.notifications).toHaveLength(1);

  await app.pick('utena');
  expect(app.getState().storage.problem).toBeNull();
  expect(phone.stored(':damaged')).toEqual({});
});

test.each([
  ['1.0.0', 'wind', 'Kauno apskritis', storedV1],
  ['1.1.0', 'wind', 'Kauno apskritis', storedV2],
  // It was told of one with no end.
  ['1.1.0', 'snow', 'Klaipėdos apskritis', storedV2],
])(
  'after release %s, a new %s first seen at the upgrade sounds',
  async (_, phenomenon, area, stored) => {
    const phone = phoneWith(stored);
    await pass(7 * HOUR);
    phone.lhmt.alerts = [
      { phenomenon, areas: [area], from: NOW + 9 * HOUR, to: NOW + 20 * HOUR },
    ];
    await (await phone.launch()).keepUpInBackground();
    expect(phone.device.notifications).toHaveLength(1);
  }
);
