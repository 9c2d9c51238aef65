import { DAY, HOUR, MINUTE } from '@config/durations';
import { located } from '@store/location/locationEvents';
import { pickPlace } from '@store/places/placeThunks';
import { clearCache } from '@store/resources/resourceThunks';
import { createPhone, NOW, pass, town } from './app';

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
        body: 'Kaunas: Wednesday 16:00 – 22:00\nGusts of 30 m/s.',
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
    app.dispatch(
      located({
        location: {
          place: town('klaipeda'),
          municipalities: ['LT021'],
          abroadKm: null,
          locatedAt: NOW,
        },
        wanted: false,
      })
    );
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
    expect(phone.device.notifications[0].body).toMatch(/13:00 – 23:00/);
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
      JSON.parse(
        phone.device.disk.get('live:user:seenStorms')
      ).state.places.flatMap(({ spells }) => spells);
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
        body: 'Klaipėda: Thursday 06:00 – 12:00\nVilnius: Thursday 11:00 – 23:00\nGusts of 25 m/s.',
      },
    ]);
  });

  test('so a second storm is told while the other place’s goes on', async () => {
    await pass(28 * HOUR);
    expect(await check(inland, { ...coast, from: at(33), to: at(40) })).toBe(1);
    expect(phone.device.notifications[1].body).toMatch(
      /^Klaipėda: Thursday 21:00 – Friday 04:00\nGusts/
    );
  });
});

// Each step is [hours from noon, notifications expected, ...what the feed lists].
const of = (severity) => (from, to) =>
  storm({ severity, from: at(from), to: at(to) - 1000 });
const [yellow, orange, red] = ['Moderate', 'Severe', 'Extreme'].map(of);
test.each([
  [
    'a cancelled red, then an orange in its old hours',
    [0, 1, red(18, 72)],
    [22, 0],
    [48, 1, orange(62, 70)],
  ],
  [
    'the same with no check between',
    [0, 1, red(18, 72)],
    [48, 1, orange(62, 70)],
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
    [0, 2, orange(2, 6), orange(12, 18)],
    [1, 0, orange(2, 6), orange(12, 18)],
  ],
  [
    'the first of two cancelled, and a third added',
    [0, 2, red(4, 6), red(12, 15)],
    [1, 1, red(12, 15), red(22, 25)],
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
  const ids = phone.device.notifications.map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
});

test('with the disk full, eight cold runs in one storm share one id', async () => {
  phone.platform.storage.setItem = () =>
    Promise.reject(new Error('disk is full'));
  for (let run = 0; run < 8; run++) {
    await pass(20 * MINUTE);
    app = await phone.launch();
    await check(storm({ from: Date.now(), to: at(10) }));
  }
  expect(new Set(phone.device.notifications.map(({ id }) => id)).size).toBe(1);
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

test('a place added in a storm is told, unless its municipality has been', async () => {
  await check(storm());
  app.dispatch(pickPlace({ ...town('kaunas'), code: 'kaunas-centras' }, ''));
  expect(await check(storm())).toBe(0);
  await app.pick('jonava');
  expect(await check(storm())).toBe(1);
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
