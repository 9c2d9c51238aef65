// How the feed is read, from its replies to what may be said of Kaunas.
import { DAY, HOUR, MINUTE } from '@config/durations';
import { userPlaceOf } from '@domain/places/userPlace';
import { timelineOf } from '@domain/warnings/timeline';
import { verdictOn } from '@domain/warnings/verdict';
import { clockRead } from '@store/device/deviceSlice';
import { selectAlerts, selectCheck } from '@store/warnings/selectors';
import { warningFile } from '../support/fakeLhmt';
import { createPhone, NOW, pass, town } from './app';

const KAUNAS = userPlaceOf(town('kaunas'));
const AREAS = [{ id: 'lt.lhms.county:LT002' }];
const ROW = {
  phenomenon: 'wind',
  severity: 'Severe',
  t_from: '2027-01-06T10:00:00Z',
  t_to: '2027-01-06T15:59:59Z',
  description: { lt: 'Gūsiai.', en: 'Gusts.' },
};

let phone;
let lhmt;
let app;
beforeEach(async () => {
  phone = createPhone();
  lhmt = phone.lhmt;
  app = await phone.launch();
});

const fileOf = (...area_groups) => ({ phenomenon_groups: [{ area_groups }] });
const group = (...changes) => ({
  areas: AREAS,
  single_alerts: changes.map((change) => ({ ...ROW, ...change })),
});
const seen = () => {
  app.dispatch(clockRead(Date.now()));
  const state = app.getState();
  const timeline = timelineOf(selectAlerts(state), KAUNAS, state.device.now);
  return {
    ...verdictOn(selectCheck(state), [KAUNAS], state.device.now),
    timeline,
    levels: timeline.map(({ level }) => level),
  };
};
const read = async (body, index = {}) => {
  lhmt.faults = { pavojingi: { body }, list_JSON: index };
  await app.refresh('warnings', null, true);
  return seen();
};

describe('a row', () => {
  test.each([
    ['Moderate', 'extreme-wind', 'yellow'],
    ['Severe', 'wind', 'orange'],
    [' EXTREME ', 'wind', 'red'],
    ['Minor', 'wind', 'yellow'],
    ['Unknown', 'severe-wind', 'orange'],
    [null, 'extreme-wind', 'red'],
    [null, 'dangerous-wind', 'yellow'],
  ])(
    'of severity %s and phenomenon %s is %s',
    async (severity, phenomenon, level) => {
      const { timeline } = await read(fileOf(group({ severity, phenomenon })));
      expect(timeline).toMatchObject([{ level, phenomenon: 'wind' }]);
    }
  );

  test.each([
    { response_type: { none: true } },
    { phenomenon: 'none' },
    { severity: 'Minor', description: { lt: ' ', en: null } },
    { phenomenon: null, description: null, t_to: 'never' },
  ])('with %j is no warning', async (change) => {
    expect((await read(fileOf(group(change)))).state).toBe('clear');
  });

  test.each([
    { description: null },
    { phenomenon: null },
    { t_from: null },
    { t_to: null },
    { t_from: undefined, t_to: '' },
    { t_from: '2027-01-06T12:00:00+02:00' },
    { t_from: '2027-01-06 10:00:00' },
  ])('with %j is an active warning', async (change) => {
    const { timeline, otherwise } = await read(fileOf(group(change)));
    expect(timeline).toHaveLength(1);
    expect(timeline[0].startsAt).toBeLessThanOrEqual(NOW);
    expect(otherwise).toBe('clear');
  });

  test.each(['15:59:00', '15:59:59', '16:00:00'])(
    'that ends at %s ends on the hour',
    async (time) => {
      const { timeline } = await read(
        fileOf(group({ t_to: `2027-01-06T${time}Z` }))
      );
      expect(timeline[0].endsAt).toBe(Date.parse('2027-01-06T16:00:00Z'));
    }
  );

  test('with no end stands for 48 hours after it was last read', async () => {
    await read(fileOf(group({ t_to: null })));
    await pass(2 * DAY - MINUTE);
    expect(seen().state).toBe('warnings');
    await pass(MINUTE);
    expect(seen().state).toBe('checking');
  });
});

test.each([
  ['a file that is []', []],
  ['null groups', { phenomenon_groups: null }],
  ['no area groups', { phenomenon_groups: [{ area_groups: null }, {}] }],
  ['no alerts', fileOf({ areas: AREAS, single_alerts: null }, { areas: null })],
  [
    'an unknown area’s expired row',
    fileOf({
      ...group({ t_to: '2027-01-06T10:10:00Z' }),
      areas: [{ name: 'X' }],
    }),
  ],
])('%s lifts a warning and earns the all-clear', async (_, body) => {
  await read(fileOf(group({})));
  expect((await read(body)).state).toBe('clear');
});

test('a null list beside a lowered warning leaves no red behind', async () => {
  await read(fileOf(group({ severity: 'Extreme' })));
  const lowered = fileOf(group({ severity: 'Moderate' }), {
    areas: AREAS,
    single_alerts: null,
  });
  expect(await read(lowered)).toMatchObject({
    levels: ['yellow'],
    otherwise: 'clear',
  });
});

const dated = (gap) => ({
  headers: { date: new Date(NOW + gap).toUTCString() },
});
describe.each([
  ['a failed fetch', [], { status: 500 }],
  ['a reply of another shape', {}],
  ['an unreadable time', fileOf(group({ t_to: 'tomorrow' }))],
  ['an end before the start', fileOf(group({ t_to: '2027-01-06T09:00:00Z' }))],
  ['a row that is no object', fileOf({ areas: AREAS, single_alerts: [7] })],
  ['an unknown area', fileOf({ ...group({}), areas: [{ name: 'Pajūris' }] })],
  [
    'an unknown area code',
    fileOf({ ...group({}), areas: [{ id: 'x:LT999' }] }),
  ],
  ['a warning with no area', fileOf({ ...group({}), areas: null })],
  [
    'groups inside one more list',
    { phenomenon_groups: [fileOf(group({})).phenomenon_groups] },
  ],
  ['area groups inside one more list', fileOf([group({})])],
  [
    'rows inside one more list',
    fileOf({ areas: AREAS, single_alerts: [[ROW]] }),
  ],
  ['groups under another key', { phenomenon_groups: null, groups: [{}] }],
  [
    'area groups under another key',
    { phenomenon_groups: [{ groups: [group({})] }] },
  ],
  ['rows under another key', fileOf({ areas: AREAS, alerts: [ROW] })],
  ['an empty index', [], { body: [] }],
  ['a file over 14 days old', [], { body: [warningFile(NOW - 15 * DAY)] }],
  ['a file with no stamp', [], { body: ['https://www.meteo.lt/pavojingi'] }],
  ['a clock over an hour ahead', [], dated(-61 * MINUTE)],
  ['a clock over an hour behind', [], dated(61 * MINUTE)],
])('%s', (_, body, index) => {
  test('withholds the all-clear', async () => {
    expect((await read(body, index)).state).toBe('unchecked');
  });

  test('leaves a known warning standing, once', async () => {
    await read(fileOf(group({ severity: 'Extreme' })));
    await read(body, index);
    const { timeline, otherwise } = await read(body, index);
    expect(otherwise).toBe('unchecked');
    expect(timeline).toMatchObject([{ level: 'red', parts: { length: 1 } }]);
  });
});

test.each([
  ['a file 13 days old', { body: [warningFile(NOW - 13 * DAY)] }],
  ['a clock 59 minutes off', dated(59 * MINUTE)],
])('%s is no doubt', async (_, index) => {
  expect((await read([], index)).state).toBe('clear');
});

test('the Date of the file itself is no doubt', async () => {
  lhmt.faults = { pavojingi: dated(-DAY) };
  await app.refresh('warnings');
  expect(seen().state).toBe('clear');
});

describe('a doubtful row', () => {
  const UTENA = [{ name: 'Utenos apskritis' }];
  const RED = { severity: 'Extreme' };
  const BROKEN = { t_to: 'tomorrow' };

  test.each([
    ['for another county', { ...group(BROKEN), areas: UTENA }],
    ['that has ended', group({ t_from: 'noon', t_to: '2027-01-06T10:00:00Z' })],
    [
      'reversed a week ago',
      group({ t_from: '2026-12-30T12:00:00Z', t_to: '2026-12-30T06:00:00Z' }),
    ],
  ])(
    '%s neither withholds the all-clear nor keeps a warning',
    async (_, doubtful) => {
      await read(fileOf({ ...group(RED), areas: [{ name: 'Lietuva' }] }));
      expect((await read(fileOf(doubtful))).state).toBe('clear');
    }
  );

  test('keeps only the known warnings of its own phenomenon', async () => {
    await read(fileOf(group(RED, { phenomenon: 'fog' })));
    expect(
      await read(fileOf(group({ ...BROKEN, phenomenon: 'fog' })))
    ).toMatchObject({
      timeline: [{ phenomenon: 'fog' }],
      otherwise: 'unchecked',
    });
  });

  test.each([
    ['lower', { severity: 'Moderate' }],
    ['shorten', { ...RED, t_to: '2027-01-06T12:00:00Z' }],
    ['put off', { ...RED, t_from: '2027-01-06T14:00:00Z' }],
  ])('lets its file not %s a known warning', async (_, change) => {
    const [known] = (await read(fileOf(group(RED)))).timeline;
    const { timeline } = await read(fileOf(group(change, BROKEN)));
    expect(timeline[0].id).toBe(known.id);
  });
});

test.each([
  ['2,000 areas by 2,000 rows', 2000, 2000, ''],
  ['201 areas', 201, 1, ''],
  ['2,001 rows', 1, 2001, ''],
  ['a long name for many rows', 1, 1000, 'x'.repeat(5000)],
])(
  'a file of %s is refused, and nothing is written',
  async (_, areas, rows, name) => {
    await read(
      fileOf({
        areas: Array.from({ length: areas }, (__, id) => ({ name: name + id })),
        single_alerts: Array(rows).fill({ phenomenon: 'wind' }),
      })
    );
    expect(app.resource('warnings').failure.cause).toMatch(/^Over 200 areas/);
    expect(phone.stored(':cache:')).toEqual({});
  }
);

test('an older file is refused, also after an empty index', async () => {
  await read([]);
  await read([], { body: [] });
  const older = { body: [warningFile(NOW - HOUR)] };
  expect((await read(fileOf(group({})), older)).state).toBe('unchecked');
});

test('a stamp from the far future does not shut out later files', async () => {
  await read([], { body: [warningFile(NOW + 400 * DAY)] });
  expect((await read(fileOf(group({})))).levels).toEqual(['orange']);
});

test('the all-clear stands through the next check, and for 15 minutes at most', async () => {
  await read([]);
  await pass(15 * MINUTE);
  expect(seen().state).toBe('clear');
  await pass(MINUTE);
  expect(seen().state).toBe('checking');

  await read([]);
  await pass(11 * MINUTE);
  const checking = read([], { delay: 5000 });
  await pass(1000);
  expect(seen().state).toBe('clear');
  await pass(5000);
  expect((await checking).state).toBe('clear');
});
