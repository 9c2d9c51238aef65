// Invents true storms and the feed that might list them. It knows nothing of the app.
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const SEVERITIES = ['Moderate', 'Severe', 'Extreme'];
const PREFIXES = ['dangerous-', 'severe-', 'extreme-'];

export const PLACES = [
  {
    code: 'klaipeda',
    name: 'Klaipėda',
    areas: ['Klaipėdos apskritis', 'Klaipėdos m. sav.'],
  },
  {
    code: 'kaunas',
    name: 'Kaunas',
    areas: ['Kauno apskritis', 'Kauno m. sav.'],
  },
  {
    code: 'vilnius',
    name: 'Vilnius',
    areas: ['Vilniaus apskritis', 'Vilniaus m. sav.'],
  },
];
export const PHENOMENA = ['wind', 'rain'];

/**
 * Each place and phenomenon has one storm at a time, and what happens to it is
 * never ambiguous: `owed` is true just when the user has a right to be told.
 */
export const createWeather = (random) => {
  const between = (least, most) =>
    least + Math.floor(random() * (most - least + 1));
  const pick = (list) => list[between(0, list.length - 1)];
  const tracks = PLACES.flatMap((place) =>
    PHENOMENA.map((phenomenon) => ({
      place,
      phenomenon,
      storm: null,
      calmFrom: 0,
    }))
  );
  const hourAfter = (now, hours) => (Math.ceil(now / HOUR) + hours) * HOUR;

  const begin = (track, start, now) => {
    track.storm = {
      start: Math.max(start, now),
      end: start + between(3, 30) * HOUR,
      level: between(0, 2),
      owed: true,
    };
  };

  const evolve = (track, now) => {
    const { storm } = track;
    const upcoming = storm.start > now;
    const change = pick([
      'end',
      'put off',
      'forward',
      'rise',
      'fall',
      'cancel',
      'flicker',
      'replace',
      ...Array(10).fill('none'),
    ]);
    if (change === 'end')
      storm.end = hourAfter(Math.max(now, storm.start), between(1, 20));
    if (change === 'put off' && upcoming) {
      const delay = between(1, 12) * HOUR;
      Object.assign(storm, {
        start: storm.start + delay,
        end: storm.end + delay,
        putOffAt: now,
      });
    }
    if (
      change === 'forward' &&
      storm.start - now >= 4 * HOUR &&
      !(now - storm.putOffAt < 2 * HOUR)
    )
      Object.assign(storm, {
        start: storm.start - between(3, 4) * HOUR,
        owed: true,
        putOffAt: now,
      });
    if (
      change === 'rise' &&
      storm.level < 2 &&
      !(now - storm.fellAt < 2 * HOUR)
    )
      Object.assign(storm, { level: storm.level + 1, owed: true });
    if (change === 'fall' && storm.level > 0)
      Object.assign(storm, { level: storm.level - 1, fellAt: now });
    if (change === 'flicker') storm.hiddenAt = now;
    if (change === 'cancel')
      Object.assign(track, { storm: null, calmFrom: now });
    // Lifted, and in the same issue another is listed, perhaps within its hours.
    if (change === 'replace' && !upcoming && !(now - storm.putOffAt < 2 * HOUR))
      begin(track, hourAfter(now, between(3, 12)), now);
  };

  const advance = (track, now, front) => {
    const { storm } = track;
    if (storm && storm.end <= now)
      Object.assign(track, { storm: null, calmFrom: now });
    else if (storm?.hiddenAt) {
      storm.owed = now - storm.hiddenAt >= 2 * HOUR;
      storm.hiddenAt = null;
    } else if (storm) evolve(track, now);
    else if (now - track.calmFrom >= 2 * HOUR && random() < front.reach)
      begin(track, front.start + between(0, 6) * HOUR, now);
  };

  const rowsOf = ({ place, phenomenon, storm }, now) => {
    const cuts = [storm.start];
    while (cuts.at(-1) < storm.end)
      cuts.push(Math.min(storm.end, hourAfter(cuts.at(-1), between(1, 14))));
    return cuts.slice(1).flatMap((to, index) => {
      if (to <= now && random() < 0.5) return [];
      const isRunning = cuts[index] < now && now < to - MINUTE;
      const row = {
        phenomenon: pick(['', PREFIXES[storm.level]]) + phenomenon,
        severity: SEVERITIES[storm.level],
        from: isRunning ? pick([cuts[index], now, null]) : cuts[index],
        to: to - (to - now > 2 * MINUTE ? pick([0, 1000, MINUTE]) : 0),
        text: `Wording ${between(1, 9)}.`,
      };
      const groups = [
        [pick(place.areas)],
        [pick(place.areas), 'Utenos apskritis'],
      ];
      return groups.slice(between(0, 1)).map((areas) => ({ ...row, areas }));
    });
  };

  /** Moves the weather on to `now`, and gives the feed and what is true. */
  return (now) => {
    const front = {
      start: hourAfter(now, between(-1, 30)),
      reach: pick([0, 0.2, 0.9]),
    };
    tracks.forEach((track) => advance(track, now, front));
    const listed = tracks.filter(({ storm }) => storm && !storm.hiddenAt);
    const owed = listed.filter(({ storm }) => storm.owed);
    owed.forEach(({ storm }) => (storm.owed = false));
    return {
      alerts: listed
        .flatMap((track) => rowsOf(track, now))
        .map((row) => [random(), row])
        .sort(([a], [b]) => a - b)
        .map(([, row]) => row),
      owed: owed
        .map(({ place, phenomenon }) => `${place.name} ${phenomenon}`)
        .sort(),
      warned: new Set(listed.map(({ place }) => place.code)),
    };
  };
};
