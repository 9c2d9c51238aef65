import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@config/durations';
import { located } from '@store/location/myLocationSlice';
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
    await check(storm());
    expect(phone.device.notifications).toMatchObject([
      {
        title: expect.stringMatching(/^Orange warning: .*wind/i),
        body: '6 Jan 16:00 – 22:00\nKaunas',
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
        place: town('klaipeda'),
        municipalities: ['LT021'],
        abroadKm: null,
        locatedAt: NOW,
      })
    );
    expect(await check(storm({ areas: ['Klaipėdos apskritis'] }))).toBe(1);
    expect(phone.device.notifications[0].body).toMatch(/\(Klaipėda\)$/);
  });

  test('is one notification for three places, however they are grouped', async () => {
    await app.pick('jonava');
    expect(await check(storm(), storm({ areas: [VILNIUS] }))).toBe(1);
    expect(phone.device.notifications[0].body).toMatch(
      /\nKaunas, Vilnius, Jonava$/
    );
  });

  test('is one notification for three back-to-back parts', async () => {
    const part = (from, to) => storm({ from: at(from), to: at(to) - 1000 });
    expect(await check(part(6, 9), part(1, 6), part(9, 11))).toBe(1);
    expect(phone.device.notifications[0].body).toMatch(/13:00 – 22:59/);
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
    ['started earlier', [both({ from: at(1) })]],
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
      JSON.parse(phone.device.disk.get('live:user:seenStorms')).state.storms;
    expect(seen()).toHaveLength(1);
    await pass(2 * DAY);
    await check();
    expect(seen()).toEqual([]);
  });
});

test('random reissues of one storm give one notification in all', async () => {
  const groupings = [
    [[KAUNAS, VILNIUS]],
    [[VILNIUS], [KAUNAS, 'Utenos apskritis']],
    [['Kauno m. sav.'], ['Vilniaus m. sav.', 'Trakų r. sav.']],
  ];
  const issue = fc.record({
    start: fc.integer({ min: 0, max: 10 }),
    lengths: fc.array(fc.integer({ min: 2, max: 6 }), {
      minLength: 1,
      maxLength: 3,
    }),
    groups: fc.constantFrom(...groupings),
    text: fc.string(),
    lowered: fc.boolean(),
    reversed: fc.boolean(),
    before: fc.constantFrom('nothing', 'restart', 'clear', 'outage'),
  });
  const alertsOf = ({ start, lengths, groups, text, reversed }, severity) => {
    let end = start;
    const alerts = lengths.flatMap((length) => {
      const [from, to] = [at(end), at((end += length)) - 1000];
      return groups.map((areas) => ({ areas, from, to, text, severity }));
    });
    return reversed ? alerts.reverse() : alerts;
  };

  await fc.assert(
    fc.asyncProperty(
      issue,
      fc.array(issue, { minLength: 1, maxLength: 4 }),
      async (first, reissues) => {
        await setUp('kaunas', 'vilnius');
        expect(await check(...alertsOf(first, 'Severe'))).toBe(1);
        for (const each of reissues) {
          if (each.before === 'restart') app = await phone.launch();
          if (each.before === 'clear') await app.dispatch(clearCache());
          if (each.before === 'outage') {
            phone.lhmt.faults = { list_JSON: { status: 500 } };
            await check();
            phone.lhmt.faults = {};
          }
          await check(...alertsOf(each, each.lowered ? 'Moderate' : 'Severe'));
        }
        expect(phone.device.notifications).toHaveLength(1);
      }
    ),
    { seed: 1, numRuns: 40 }
  );
});
