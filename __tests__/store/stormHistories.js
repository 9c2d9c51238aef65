// Invents true storms, a user who travels, and the feed that might list them.
// It knows nothing of the app: a sound is owed because of what it has made happen.
import { seededRandom } from '../support/random';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const START = Date.parse('2027-01-06T10:20:00Z');
const CHECKS = 12;
const MINUTES_BETWEEN = [20, 25, 45, 100, 130, 200, 420, 1500];

export const TOWNS = {
  klaipeda: 'Klaipėdos apskritis',
  kaunas: 'Kauno apskritis',
  vilnius: 'Vilniaus apskritis',
  utena: 'Utenos apskritis',
};
// Every row of a region names all its counties.
const REGIONS = [['klaipeda'], ['kaunas'], ['vilnius', 'utena']];
const PHENOMENA = ['rain', 'wind'];
// prettier-ignore
const CHANGES = [
  'end', 'put off', 'forward', 'rise', 'fall', 'dip', 'peak', 'second', 'cancel', 'flicker',
  ...Array(8).fill('none'),
];
const FAULTS = ['down', 'garbled', 'stray row', ...Array(9).fill(null)];

/** Each check has `{ at, here, fault, rows }`, and the truth: `owed` and `warned`. */
export const inventHistory = (seed) => {
  const { random, between, pick } = seededRandom(seed);
  let now = START;
  const hourAfter = (time, hours) => (Math.ceil(time / HOUR) + hours) * HOUR;
  const stormFrom = (start) => ({
    start: Math.max(start, now),
    end: start + between(3, 30) * HOUR,
    level: between(0, 2),
    toldLevel: -1,
  });
  const worstOf = ({ level, peak }) => level + Number(peak?.[1] > now);

  // What happens to a storm is never ambiguous, so it is left alone for a while after.
  const evolve = (track) => {
    const [storm, second] = track.storms;
    const { start, end, level } = storm;
    if (second || storm.dip || storm.peak || now < track.restsUntil) return;
    if (storm.toldStart > now) return;
    const middle = hourAfter(Math.max(start, now), 3);
    const change = pick(CHANGES);
    if (change !== 'none') track.restsUntil = now + 2 * HOUR;
    if (change === 'end')
      storm.end = hourAfter(Math.max(now, start), between(1, 20));
    if (change === 'put off' && start > track.seenAt) {
      const delay = between(1, 12) * HOUR;
      Object.assign(storm, { start: start + delay, end: end + delay });
    }
    if (change === 'forward' && start - now >= 4 * HOUR)
      Object.assign(storm, {
        start: start - between(3, 4) * HOUR,
        toldStart: start,
      });
    if (change === 'rise' && level < 2) storm.level++;
    if (change === 'fall' && level > 0) storm.level--;
    if (change === 'dip' && level > 0 && middle + 4 * HOUR < end)
      storm.dip = [middle, middle + 4 * HOUR];
    if (change === 'peak' && level < 2 && middle + HOUR < end)
      storm.peak = [middle, middle + HOUR];
    if (change === 'second')
      track.storms.push(stormFrom(hourAfter(end, between(2, 10))));
    if (change === 'cancel') track.storms = [];
    if (change === 'flicker') storm.hiddenAt = now;
  };

  const advance = (track, front) => {
    const [storm] = track.storms;
    if (storm?.end <= now) {
      track.storms = track.storms.filter(({ end }) => end > now);
      track.restsUntil = now + 2 * HOUR;
    } else if (storm?.hiddenAt) {
      if (now - storm.hiddenAt >= 2 * HOUR) storm.toldLevel = -1;
      storm.hiddenAt = null;
    } else if (front && storm) evolve(track);
    else if (front && now >= track.restsUntil && random() < front.reach)
      track.storms = [stormFrom(front.start + between(0, 6) * HOUR)];
    track.seenAt = now;
  };

  const rowsOf = ({ towns, phenomenon }, { start, end, level, dip, peak }) =>
    [
      ...(dip
        ? [
            [start, dip[0], level],
            [...dip, level - 1],
            [dip[1], end, level],
          ]
        : [[start, end, level]]),
      // A peak's row overlaps the storm's own.
      ...(peak ? [[...peak, level + 1]] : []),
    ].flatMap(([first, last, severity]) => {
      const cuts = [first];
      while (cuts.at(-1) < last)
        cuts.push(Math.min(last, hourAfter(cuts.at(-1), between(1, 14))));
      return cuts.slice(1).flatMap((to, index) => {
        if (to <= now && random() < 0.5) return [];
        const isRunning = cuts[index] < now && now < to - MINUTE;
        const from = isRunning ? pick([cuts[index], now, null]) : cuts[index];
        const areas = towns.map((town) => TOWNS[town]);
        if (random() < 0.3) areas.push('Alytaus apskritis');
        return { phenomenon, severity, from, to, areas };
      });
    });

  const tracks = REGIONS.flatMap((towns) =>
    PHENOMENA.map((phenomenon) => ({
      towns,
      phenomenon,
      storms: [],
      restsUntil: 0,
    }))
  );
  const saved = pick([[], ['kaunas'], ['klaipeda', 'vilnius']]);
  const checks = [];
  let here = 'vilnius';
  while (checks.length < CHECKS) {
    now += pick(MINUTES_BETWEEN) * MINUTE;
    const fault = pick(FAULTS);
    if (fault === 'down' || fault === 'garbled') {
      checks.push({ at: now, here, fault, rows: [], owed: [] });
      continue;
    }
    // Under three hours before a told start, an advance may or may not still be news.
    const isUnclear = tracks.some(({ storms }) =>
      storms.some(
        ({ toldStart }) => toldStart > now && toldStart < now + 3 * HOUR
      )
    );
    if (random() < 0.3 && !isUnclear) here = pick(Object.keys(TOWNS));
    // What changed behind a garbled file cannot be told from a new storm.
    const wasGarbled =
      checks.findLast((each) => each.fault !== 'down')?.fault === 'garbled';
    const front = {
      start: hourAfter(now, between(-1, 30)),
      reach: pick([0, 0.2, 0.9]),
    };
    tracks.forEach((track) => advance(track, !wasGarbled && front));

    const listed = tracks.flatMap((track) =>
      track.storms
        .filter(({ hiddenAt }) => !hiddenAt)
        .map((storm) => ({ ...track, storm }))
    );
    const mine = listed.filter(({ towns }) =>
      towns.some((town) => town === here || saved.includes(town))
    );
    const owed = PHENOMENA.filter((name) =>
      mine.some(
        ({ phenomenon, storm }) =>
          phenomenon === name &&
          (worstOf(storm) > storm.toldLevel || storm.toldStart > now)
      )
    );
    for (const { storm } of listed)
      storm.toldLevel = Math.min(storm.toldLevel, worstOf(storm));
    for (const { phenomenon, storm } of mine)
      if (owed.includes(phenomenon))
        Object.assign(storm, { toldLevel: worstOf(storm), toldStart: 0 });
    checks.push({
      at: now,
      here,
      fault,
      rows: listed
        .flatMap((each) => rowsOf(each, each.storm))
        .map((row) => [random(), row])
        .sort(([a], [b]) => a - b)
        .map(([, row]) => row),
      owed,
      warned: PHENOMENA.filter((name) =>
        mine.some(({ phenomenon }) => phenomenon === name)
      ),
    });
  }
  return { saved, checks };
};
