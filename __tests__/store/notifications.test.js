import { DAY, HOUR, MINUTE } from '@config/durations';
import { clearCache } from '@store/resources/resourceThunks';
import { createPhone, NOW, pass } from './app';

const at = (hours) => NOW - 20 * MINUTE + hours * HOUR;
const KAUNAS = 'Kauno apskritis';
const VILNIUS = 'Vilniaus apskritis';
const storm = (changes) => ({
  areas: [KAUNAS],
  from: at(4),
  to: at(10),
  ...changes,
});

let phone;
let app;

const setUp = async (...places) => {
  phone = createPhone();
  app = await phone.launch();
  await app.pick(...places);
  await app.setNotifications(true);
};

/** Publishes the alerts, and counts what the next check then shows. */
const check = async (...alerts) => {
  const before = phone.device.notifications.length;
  phone.lhmt.alerts = alerts;
  await pass(10 * MINUTE);
  await app.keepUpInBackground();
  return phone.device.notifications.length - before;
};

beforeEach(() => setUp('kaunas', 'vilnius'));

describe('a new warning', () => {
  test('is announced with its level, phenomenon, hours and places', async () => {
    const headline = { en: 'Severe wind alert for Kaunas county' };
    await check(storm({ headline, text: 'Gusts of 30 m/s.\nTrees may fall.' }));
    expect(phone.device.notifications).toMatchObject([
      {
        title: 'Orange warning: Severe wind',
        body: 'Kaunas: Wednesday 16:00–22:00\nGusts of 30 m/s.',
      },
    ]);
  });

  test('is announced in Lithuanian on a Lithuanian phone', async () => {
    phone.device.language = 'lt-LT';
    await check(storm());
    expect(phone.device.notifications[0].title).toMatch(/^Oranžinis/);
  });

  test('is announced when already active', async () => {
    expect(await check(storm({ from: at(-2) }))).toBe(1);
  });

  test('is announced for "My location"', async () => {
    await setUp();
    app.moveTo('klaipeda');
    expect(await check(storm({ areas: ['Klaipėdos apskritis'] }))).toBe(1);
    expect(phone.device.notifications[0].body).toMatch(
      /^My location \(Klaipėda\): /
    );
  });

  test('is one notification for three places, however they are grouped', async () => {
    await app.pick('jonava');
    expect(await check(storm(), storm({ areas: [VILNIUS] }))).toBe(1);
    expect(phone.device.notifications[0].body).toMatch(
      /^Kaunas, Vilnius, Jonava: /
    );
  });

  test('is one notification for three back-to-back parts', async () => {
    const part = (from, to) => storm({ from: at(from), to: at(to) - 1000 });
    expect(await check(part(6, 9), part(1, 6), part(9, 11))).toBe(1);
    expect(phone.device.notifications[0].body).toMatch(/13:00–23:00/);
  });

  test('is one notification when foreground and background check at once', async () => {
    const { show } = phone.platform.notifier;
    phone.platform.notifier.show = (notice) =>
      new Promise((resolve) => setTimeout(resolve, 500)).then(() =>
        show(notice)
      );
    phone.lhmt.alerts = [storm()];
    phone.lhmt.faults = { list_JSON: { delay: 1000 } };
    const both = Promise.all([app.keepUp(), app.keepUpInBackground()]);
    await pass(5000);
    await both;
    expect(phone.device.notifications).toHaveLength(1);
  });

  test('is tried again if it failed to show', async () => {
    jest
      .spyOn(phone.platform.notifier, 'show')
      .mockRejectedValueOnce(new Error('refused'));
    expect(await check(storm())).toBe(0);
    expect(await check(storm())).toBe(1);
    expect(await check(storm())).toBe(0);
  });

  test.each([
    ['has expired', { from: at(-6), to: at(0) }],
    ['is Minor with no description', { severity: 'Minor', text: '' }],
    ['is for another county', { areas: ['Utenos apskritis'] }],
    ['is for the district around the city', { areas: ['Kauno r. sav.'] }],
  ])('is silent if it %s', async (_, changes) => {
    expect(await check(storm(changes))).toBe(0);
  });

  test('is silent if it is for the sea, also on the coast', async () => {
    await app.pick('palanga');
    const areas = ['Pietryčių Baltija, Kuršių marios'];
    expect(await check(storm({ areas }))).toBe(0);
  });

  test('waits while the toggle is off', async () => {
    await app.setNotifications(false);
    expect(await check(storm())).toBe(0);
    await app.setNotifications(true);
    expect(await check(storm())).toBe(1);
  });

  test('waits while the system blocks it, and that is noted', async () => {
    phone.device.notificationsAllowed = false;
    expect(await check(storm())).toBe(0);
    expect(app.getState().device.notificationsBlocked).toBe(true);
    phone.device.notificationsAllowed = true;
    expect(await check(storm())).toBe(1);
    expect(app.getState().device.notificationsBlocked).toBe(false);
  });
});

test('the toggle stays off where permission is refused', async () => {
  phone = createPhone({ notificationsAllowed: false });
  app = await phone.launch();
  await app.setNotifications(true);
  expect(app.getState()).toMatchObject({
    settings: { notifyWarnings: false, pushToken: null },
    device: { notificationsBlocked: true },
  });
});

describe('a warning already announced', () => {
  const both = (changes) => storm({ areas: [KAUNAS, VILNIUS], ...changes });
  beforeEach(() => check(both()));

  test.each([
    ['refetched', [both()]],
    ['reworded', [both({ text: 'Gusts of 26 m/s.' })]],
    ['started 2 hours earlier', [both({ from: at(2) })]],
    ['extended', [both({ to: at(20) })]],
    ['put off past its old end', [both({ from: at(14), to: at(20) })]],
    ['regrouped', [storm(), storm({ areas: ['Vilniaus m. sav.'] })]],
    [
      'put off for one county only',
      [storm(), storm({ areas: [VILNIUS], from: at(12), to: at(18) })],
    ],
    [
      'put off behind a yellow lead-in',
      [
        both({ severity: 'Moderate', to: at(12) }),
        both({ from: at(12), to: at(18) }),
      ],
    ],
    ['lowered to yellow', [both({ severity: 'Moderate' })]],
    ['renamed with a level prefix', [both({ phenomenon: 'severe-wind' })]],
  ])('is silent when %s', async (_, alerts) => {
    expect(await check(...alerts)).toBe(0);
  });

  test('is silent when extended by a reissue just after its old end', async () => {
    await pass(10 * HOUR);
    expect(await check(both({ from: at(10.5), to: at(16) }))).toBe(0);
  });

  test('is silent after a restart', async () => {
    app = await phone.launch();
    expect(await check(both())).toBe(0);
  });

  test('is silent after Clear cache', async () => {
    await app.dispatch(clearCache());
    expect(await check(both())).toBe(0);
  });

  test('is silent after missing from one issue', async () => {
    await check();
    expect(await check(both())).toBe(0);
  });

  test('is announced once more when it rises to red', async () => {
    const red = both({ severity: 'Extreme', phenomenon: 'extreme-wind' });
    expect(await check(red)).toBe(1);
    expect(phone.device.notifications[1].title).toMatch(/^Red/);
    expect(await check(both())).toBe(0);
    expect(await check(red)).toBe(0);
  });

  test('is announced again when it spreads to another of the places', async () => {
    await app.pick('utena');
    expect(await check(both())).toBe(0);
    expect(await check(both(), storm({ areas: ['Utenos apskritis'] }))).toBe(1);
  });

  test('does not hide a storm two days later', async () => {
    const later = both({ from: at(52), to: at(58) });
    expect(await check(both(), later)).toBe(1);
    await pass(2 * DAY);
    expect(await check(later)).toBe(0);
  });

  test('does not hide a second storm listed beside it', async () => {
    expect(await check(both(), both({ from: at(16), to: at(20) }))).toBe(1);
  });

  test('does not hide a new storm some hours after it ended', async () => {
    await pass(13 * HOUR);
    expect(await check(both({ from: at(14), to: at(20) }))).toBe(1);
  });

  test('does not hide another phenomenon in the same hours', async () => {
    expect(await check(both(), both({ phenomenon: 'snow' }))).toBe(1);
  });

  test('is forgotten once long over', async () => {
    const seen = () =>
      JSON.parse(phone.device.disk.get('live:user:seenStorms')).state.told;
    expect(seen()).not.toEqual([]);
    await pass(2 * DAY);
    await check();
    await check();
    expect(seen()).toEqual([]);
  });
});

describe('each place has its own timeline', () => {
  const KLAIPEDA = 'Klaipėdos apskritis';
  const toMinute59 = (hours) => at(hours) - MINUTE;
  const coast = storm({ areas: [KLAIPEDA], from: at(18), to: toMinute59(24) });
  const inland = storm({ areas: [VILNIUS], from: at(23), to: toMinute59(35) });
  beforeEach(async () => {
    await setUp('klaipeda', 'vilnius');
    await check(coast, inland);
  });

  test('and its own hours in the one notification', () => {
    expect(phone.device.notifications).toMatchObject([
      {
        body: 'Klaipėda: Thursday 06:00–12:00\nVilnius: Thursday 11:00–23:00\nGusts of 25 m/s.',
      },
    ]);
  });

  test('so a second storm is told while the other place’s goes on', async () => {
    await pass(28 * HOUR);
    expect(await check(inland, { ...coast, from: at(33), to: at(40) })).toBe(1);
    expect(phone.device.notifications[1].body).toMatch(
      /^Vilnius: .*\nKlaipėda: Thursday 21:00 – Friday 04:00\nGusts/
    );
  });
});

// Each step is [hours from noon, notifications expected, ...what the feed lists].
const of = (severity) => (from, to) =>
  storm({ severity, from: at(from), to: at(to) - 1000 });
const [yellow, orange, red] = ['Moderate', 'Severe', 'Extreme'].map(of);
const stray = (phenomenon) => ({
  ...yellow(0, 168),
  phenomenon,
  areas: ['Pamarys'],
});
test.each([
  [
    'a cancelled red, then an orange in its old hours',
    [0, 1, red(18, 72)],
    [22, 0],
    [48, 1, orange(62, 70)],
  ],
  [
    'the same with no check between, which is a part of the hours told',
    [0, 1, red(18, 72)],
    [48, 0, orange(62, 70)],
  ],
  [
    'a cancelled storm, and at once one much later',
    [0, 1, red(-1, 48)],
    [1, 0],
    [1.5, 1, yellow(20, 30)],
  ],
  [
    'a running storm dropped for one in the evening',
    [0, 1, orange(-6, 1)],
    [0.5, 1, orange(9, 18)],
  ],
  [
    'a storm cut short, and another in its old hours',
    [0, 1, orange(0, 20)],
    [1, 0, orange(0, 3)],
    [2, 1, orange(0, 3), orange(10, 16)],
  ],
  [
    'a red that falls, and returns in 16 hours',
    [0, 1, red(0, 40)],
    [1, 0, yellow(1, 40)],
    [17, 1, red(17, 40)],
  ],
  [
    'a red that falls for under 2 hours',
    [0, 1, red(0, 40)],
    [1, 0, yellow(1, 40)],
    [2.8, 0, red(2.8, 40)],
  ],
  [
    'a red that falls for 2 hours',
    [0, 1, red(0, 40)],
    [1, 0, yellow(1, 40)],
    [3, 1, red(0, 40)],
  ],
  [
    'a storm gone for under 2 hours',
    [0, 1, orange(8, 20)],
    [1, 0],
    [2.8, 0, orange(8, 20)],
  ],
  [
    'a storm gone for 2 hours',
    [0, 1, orange(8, 20)],
    [1, 0],
    [2, 0],
    [3, 1, orange(8, 20)],
  ],
  [
    'a red for the evening that starts now',
    [0, 1, red(32, 40)],
    [14, 1, red(14, 40)],
  ],
  [
    'a start 2 hours sooner, twice',
    [0, 1, red(20, 30)],
    [1, 0, red(18, 30)],
    [2, 1, red(16, 30)],
  ],
  [
    'a start 3 hours sooner',
    [0, 1, red(20, 30)],
    [1, 1, red(17, 30)],
    [2, 0, red(17, 30)],
  ],
  [
    'a start 12 hours later, twice',
    [0, 1, red(5, 8)],
    [1, 0, red(17, 20)],
    [4, 0, red(29, 32)],
  ],
  ['a start 13 hours later', [0, 1, red(5, 8)], [1, 1, red(18, 21)]],
  [
    'a storm that rises in its course',
    [0, 1, yellow(0, 20)],
    [1, 1, yellow(0, 6), orange(6, 12), yellow(12, 20)],
  ],
  [
    'a storm of three levels at once',
    [0, 1, yellow(2, 6), red(6, 12), orange(12, 20)],
    [7, 0, red(7, 12), orange(12, 20)],
    [13, 0, orange(13, 20)],
  ],
  [
    'an extension seen only after the old end',
    [0, 1, orange(0, 4)],
    [9, 0, orange(4, 14)],
  ],
  [
    'two storms at once',
    [0, 1, orange(2, 6), orange(12, 18)],
    [1, 0, orange(2, 6), orange(12, 18)],
  ],
  [
    'the first of two cancelled, and a third added',
    [0, 1, red(4, 6), red(12, 15)],
    [1, 1, red(12, 15), red(22, 25)],
  ],
  [
    'a start put off, first seen after the old one',
    [0, 1, red(5, 8)],
    [5.5, 0, red(12, 20)],
  ],
  [
    'an orange whose daytimes are lowered',
    [0, 1, orange(9, 60)],
    [
      3,
      0,
      orange(9, 20),
      yellow(20, 33),
      orange(33, 44),
      yellow(44, 57),
      orange(57, 60),
    ],
  ],
  [
    'a warning with no end, and two days later only a new one',
    [0, 1, storm({ from: at(0), to: null })],
    [44, 1, orange(45, 58)],
  ],
  [
    'a storm cancelled and another issued, beside a flood in an unknown area',
    [0, 1, orange(0, 40), stray('flood')],
    [2, 0, stray('flood')],
    [20, 1, orange(20, 40), stray('flood')],
  ],
  [
    'the same beside a wind in an unknown area',
    [0, 1, orange(0, 40), stray('wind')],
    [2, 0, stray('wind')],
    [20, 1, orange(20, 30), stray('wind')],
  ],
  [
    'a storm whose area cannot be read for hours',
    [0, 1, orange(0, 40)],
    [2, 0, stray('wind')],
    [5, 0, stray('wind')],
    [8, 0, orange(8, 40)],
  ],
  [
    'a warning with no end, for three days',
    ...[0, 24, 47, 72].map((hour) => [
      hour,
      hour ? 0 : 1,
      storm({ from: null, to: null }),
    ]),
  ],
])('%s', async (_, ...steps) => {
  const counts = [];
  for (const [hours, , ...alerts] of steps) {
    jest.setSystemTime(at(hours));
    app = await phone.launch();
    counts.push(await check(...alerts));
  }
  expect(counts).toEqual(steps.map(([, count]) => count));
  expect(phone.device.tray.size).toBe(1);
});

test('with the disk full, eight cold runs in one storm sound once', async () => {
  phone.platform.storage.setItem = () =>
    Promise.reject(new Error('disk is full'));
  for (let run = 0; run < 8; run++) {
    await pass(20 * MINUTE);
    app = await phone.launch();
    await check(storm({ from: Date.now(), to: at(10) }));
  }
  expect(phone.device.notifications).toHaveLength(1);
});

test('with the record unreadable, only what the tray does not say sounds', async () => {
  await check(storm());
  const { getItem } = phone.platform.storage;
  phone.platform.storage.getItem = (key) =>
    key.endsWith('seenStorms')
      ? Promise.reject(new Error('I/O'))
      : getItem(key);
  app = await phone.launch();
  expect(await check(storm({ to: at(14), text: 'Reworded.' }))).toBe(0);
  app = await phone.launch();
  expect(await check(storm({ severity: 'Extreme' }))).toBe(1);
});

test('a storm that has ended since it was read is not told', async () => {
  await app.setNotifications(false);
  await check(orange(0, 2));
  phone.lhmt.faults = { list_JSON: { status: 500 } };
  await pass(3 * HOUR);
  await app.setNotifications(true);
  expect(await check()).toBe(0);
  expect(phone.device.tray.size).toBe(0);
});

test('nor does it make a later, told storm sound again', async () => {
  await check(orange(20, 30));
  await app.setNotifications(false);
  await check(orange(0, 2), orange(20, 30));
  phone.lhmt.faults = { list_JSON: { status: 500 } };
  await pass(3 * HOUR);
  await app.setNotifications(true);
  expect(await check()).toBe(0);
});

test('"My location" on a county border is told of one storm once', async () => {
  await setUp();
  app.moveTo('kaisiadorys', 'elektrenai');
  const next = { ...orange(6, 30), areas: [VILNIUS] };
  expect(await check(orange(0, 8))).toBe(1);
  expect(await check(orange(0, 8), next)).toBe(0);
  await pass(20 * HOUR);
  expect(await check(next)).toBe(0);
  expect(await check({ ...next, severity: 'Extreme' })).toBe(1);
});

describe('the tray', () => {
  const tray = () =>
    [...phone.device.tray.values()].map(
      ({ title, body }) => `${title}\n${body}`
    );
  const inVilnius = {
    ...yellow(2, 8),
    areas: [VILNIUS],
    text: 'Gusts of 15–17 m/s.',
  };
  const LIFTED = 'Kaunas: LHMT has lifted the warning.';

  test('gives each place its own text', async () => {
    await check(inVilnius, { ...yellow(2, 8), text: 'Gusts of 25–27 m/s.' });
    expect(tray()).toEqual([
      'Yellow warning: Wind\nKaunas: Wednesday 14:00–20:00. Gusts of 25–27 m/s.\nVilnius: Wednesday 14:00–20:00. Gusts of 15–17 m/s.',
    ]);
  });

  test('declines Lithuanian days', async () => {
    phone.device.language = 'lt';
    await check(orange(16, 28), orange(76, 102));
    expect(tray()[0]).toContain(
      'Kaunas: ketvirtadienį 04:00–16:00\nKaunas: nuo šeštadienio 16:00 iki sekmadienio 18:00'
    );
  });

  test('follows a fall and a moved end in silence, and is otherwise left alone', async () => {
    await check(red(0, 10));
    expect(await check(orange(0, 6))).toBe(0);
    expect(tray()).toEqual([
      'Orange warning: Wind\nKaunas: Wednesday 12:00–18:00\nGusts of 25 m/s.',
    ]);
    const show = jest.spyOn(phone.platform.notifier, 'show');
    await check(orange(0, 6));
    expect(show).not.toHaveBeenCalled();
  });

  test('says that a warning is lifted, until its hours have passed', async () => {
    await check(red(0, 10));
    expect(await check()).toBe(0);
    await pass(8 * HOUR);
    app = await phone.launch();
    await check();
    expect(tray()).toEqual([`Warning lifted: Wind\n${LIFTED}`]);
    await pass(2 * HOUR);
    await check();
    expect(tray()).toEqual([]);
  });

  test('says for which place it is lifted, and calls none lifted that has run out', async () => {
    await check(red(0, 5), inVilnius);
    await check(inVilnius);
    expect(tray()[0]).toMatch(
      /^Yellow.*\nVilnius: .*\n.*15–17.*\nKaunas: LHMT has lifted/
    );
    await pass(5 * HOUR);
    await check(inVilnius);
    expect(tray()[0]).not.toContain('Kaunas');
  });

  test('calls nothing lifted on a doubted file, even with the cache lost', async () => {
    await check(red(0, 10));
    const before = tray();
    phone.device.disk.delete('live:cache:warnings:all');
    app = await phone.launch();
    await check(stray('wind'));
    expect(tray()).toEqual(before);
  });

  test('calls nothing lifted that the user has only left', async () => {
    await setUp();
    app.moveTo('kaunas');
    await check(red(0, 10));
    app.moveTo('vilnius');
    await check(red(0, 10));
    expect(tray()).toEqual([]);
  });

  test('gets a dismissed notification back only with news', async () => {
    await check(orange(0, 10));
    phone.device.tray.clear();
    await check(orange(0, 14));
    await check();
    expect(tray()).toEqual([]);
    expect(await check(red(0, 14))).toBe(1);
  });

  test('is put right where release 1.1.0 left several', async () => {
    await check(orange(0, 10));
    phone.device.tray = new Map(
      [
        'wind|red|2027-01-06|0|0',
        'wind|orange|2027-01-06|1|0',
        'fog|yellow|2027-01-03|0|0',
      ].map((id) => [id, {}])
    );
    expect(await check(orange(0, 10))).toBe(0);
    expect(tray()).toEqual([expect.stringMatching(/^Orange warning: Wind/)]);
  });
});

test('an outage over a storm’s old end does not make its extension news', async () => {
  await check(orange(0, 2));
  phone.lhmt.faults = { list_JSON: { status: 500 } };
  for (let hour = 0; hour < 6; hour++) {
    await pass(HOUR);
    await check();
  }
  phone.lhmt.faults = {};
  expect(await check(orange(2, 12))).toBe(0);
});

test('a place added in a storm is told, unless a row that was told covers it', async () => {
  await check(storm());
  const listed = [storm(), storm({ areas: ['Utenos apskritis'] })];
  await app.pick('jonava');
  expect(await check(...listed)).toBe(0);
  await app.pick('utena');
  expect(await check(...listed)).toBe(1);
});

test('a phone that release 1.0.0 told of two places’ pooled hours is not told again', async () => {
  const told = {
    phenomenon: 'wind',
    level: 'orange',
    municipalities: ['LT019', 'LT013'],
    startsAt: at(-1),
    endsAt: at(16),
  };
  phone.device.disk.set(
    'live:user:seenStorms',
    JSON.stringify({ version: 1, state: { storms: [told] } })
  );
  app = await phone.launch();
  const listed = [orange(-1, 6), { ...orange(5, 16), areas: [VILNIUS] }];
  expect(await check(...listed)).toBe(0);
  expect(await check(...listed, orange(10, 15))).toBe(1);
});
