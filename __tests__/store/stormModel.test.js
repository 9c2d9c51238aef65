// The rule, and the store around it, against histories whose truth is known.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { HOUR } from '@config/durations';
import { LEVELS } from '@domain/model';
import { userPlaceOf } from '@domain/places/userPlace';
import { areaCode } from '@domain/warnings/areas';
import { updateBulletin } from '@domain/warnings/bulletin';
import { findNews, toldBy } from '@domain/warnings/news';
import { verdictOn } from '@domain/warnings/verdict';
import { selectUserPlaces } from '@store/places/selectors';
import { clearCache } from '@store/resources/resourceThunks';
import { selectCheck } from '@store/warnings/selectors';
import { range, unique } from '@utils/lists';
import { describeShared, readShared } from '../support/shared';
import { createPhone, NOW, town } from './app';
import { inventHistory, TOWNS } from './stormHistories';

const SEVERITIES = ['Moderate', 'Severe', 'Extreme'];
const DOUBTS = {
  garbled: [{ cause: 'Unreadable' }],
  'stray row': [{ cause: 'Unknown area', phenomenon: 'flood' }],
};

// Matched once, since 12,000 checks name the same few.
const areaNamed = weakMapMemoize((name) => ({ code: areaCode('', name) }));
const placeCoded = weakMapMemoize((code) => userPlaceOf(town(code)));

const soundsByRule = ({ saved, checks }) => {
  let bulletin = { alerts: [], doubts: [] };
  let record = [];
  return checks.map(({ at, here, fault, rows }) => {
    if (fault === 'down') return [];
    const alerts = rows.map(({ phenomenon, severity, from, to, areas }) => ({
      phenomenon,
      level: LEVELS[severity],
      startsAt: from ?? at,
      endsAt: to,
      noStart: from === null,
      noEnd: false,
      areas: areas.map((name) => areaNamed(name)),
    }));
    bulletin = updateBulletin(
      { alerts, doubts: DOUBTS[fault] ?? [] },
      bulletin,
      at
    );
    const places = [here, ...saved].map((code) => placeCoded(code));
    const { news, told } = findNews(bulletin.alerts, places, record, at);
    const sounds = unique(news.map(({ phenomenon }) => phenomenon)).sort();
    const said = alerts.filter(({ phenomenon }) => sounds.includes(phenomenon));
    record = [...told, ...toldBy(said, places, at)];
    return sounds;
  });
};

test('the rule misses no storm and tells none twice, in 1,000 histories', () => {
  let sounds = 0;
  for (const seed of range(1000)) {
    const history = inventHistory(seed);
    const owed = history.checks.map((check) => check.owed);
    expect([seed, ...soundsByRule(history)]).toEqual([seed, ...owed]);
    sounds += owed.flat().length;
  }
  expect(sounds).toBeGreaterThan(4000);
});

const startWith = async (saved) => {
  const phone = createPhone();
  const app = await phone.launch();
  await app.pick(...saved);
  await app.setNotifications(true);
  await app.syncRecords();
  return phone;
};

test.each(range(12))(
  'the store sounds rightly, with a true tray and verdict, in history %d',
  async (seed) => {
    const { saved, checks } = inventHistory(seed);
    const { lhmt, device, launch } = await startWith(saved);
    const phenomenaIn = (notifications) =>
      [...notifications]
        .flatMap(
          ({ title }) => / warning: (\w+)/.exec(title)?.[1].toLowerCase() ?? []
        )
        .sort();

    for (const { at, here, fault, rows, owed, warned } of checks) {
      jest.setSystemTime(at);
      lhmt.alerts = rows.map((row) => ({
        ...row,
        severity: SEVERITIES[row.severity],
        to: row.to - 1000,
      }));
      if (fault === 'stray row')
        lhmt.alerts.push({
          phenomenon: 'flood',
          areas: ['Pamarys'],
          from: at,
          to: null,
        });
      lhmt.faults =
        {
          down: { list_JSON: { status: 500 } },
          garbled: { pavojingi: { body: { phenomenon_groups: [[{}]] } } },
        }[fault] ?? {};
      device.notifications = [];
      const app = await launch();
      if (rows.length % 5 === 1) await app.dispatch(clearCache());
      app.moveTo(here);
      await app.poll();

      const state = app.getState();
      const verdict = verdictOn(
        selectCheck(state),
        selectUserPlaces(state),
        at
      );
      expect(phenomenaIn(device.notifications)).toEqual(owed);
      expect(device.notifications).toHaveLength(owed.length);
      expect(verdict.state === 'clear').toBe(!fault && warned.length === 0);
      if (warned) expect(phenomenaIn(device.tray.values())).toEqual(warned);
    }
  }
);

describeShared('the worked histories', () => {
  const townIn = (county) =>
    Object.keys(TOWNS).find((code) => TOWNS[code].startsWith(county));
  const time = (hours) => (hours === null ? null : NOW + hours * HOUR);

  test.each(readShared('cases/storms.json').histories)(
    '$name',
    async ({ saved, checks }) => {
      const { lhmt, device, launch } = await startWith(saved.map(townIn));
      const sounds = [];
      for (const { at, myLocation, rows } of checks) {
        jest.setSystemTime(time(at));
        lhmt.alerts = rows.map(([counties, level, from, to]) => ({
          areas: counties.map((county) => `${county} apskritis`),
          severity: SEVERITIES[LEVELS.indexOf(level)],
          from: time(from),
          to: time(to),
        }));
        const app = await launch();
        if (myLocation) app.moveTo(townIn(myLocation));
        await app.poll();
        sounds.push(device.notifications.splice(0).length);
      }
      expect(sounds).toEqual(checks.map((check) => check.sounds));
    }
  );
});
