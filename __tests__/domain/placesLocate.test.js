import fc from 'fast-check';
import { isLithuanian } from '@domain/model';
import { isInLithuania, kmToBorder } from '@domain/places/border';
import { isUsableFix, resolveFix } from '@domain/places/locate';
import {
  COUNTIES,
  MUNICIPALITIES,
  municipalityOf,
} from '@domain/places/municipalities';
import { byDistance, distanceKm } from '@utils/geo';
import { describeShared, readShared } from '../support/shared';
import { fakePlaces, realPlaces, village } from './placesFixtures';

const NOW = Date.UTC(2027, 0, 6);
const PLACES = fakePlaces();
const SOVETSK = { lat: 55.07, lon: 21.88 };

const placeOf = (wanted) => PLACES.find(({ code }) => code === wanted);
const resolve = ({ lat, lon, accuracy = 20 }, places = PLACES, previous) =>
  resolveFix({ lat, lon, accuracy }, places, previous, NOW);

const degrees = (min, max) =>
  fc
    .noBias(fc.integer({ min: min * 1e4, max: max * 1e4 }))
    .map((value) => value / 1e4);
const pointsAroundLithuania = (numRuns) =>
  fc.sample(fc.record({ lat: degrees(53.5, 56.5), lon: degrees(20.5, 27) }), {
    seed: 1,
    numRuns,
  });

const countiesWatched = ({ municipalities }) =>
  MUNICIPALITIES.filter(({ code }) => municipalities.includes(code)).map(
    ({ county }) => COUNTIES.find(({ code }) => code === county).name
  );

const onWrongSideOfBorder = (places) =>
  places.filter((place) => isInLithuania(place) !== isLithuanian(place));

describe('a fix', () => {
  test.each([
    [0, 0, false],
    [NaN, 24, false],
    [55, NaN, false],
    [91, 24, false],
    [55, -181, false],
    [Infinity, 24, false],
    [51.48, 0, true],
    [-33.9, 151.2, true],
  ])('at %d, %d is usable: %s', (lat, lon, usable) => {
    expect(isUsableFix({ lat, lon, accuracy: 10 })).toBe(usable);
  });

  test('leaves the place and the time, but not its own coordinates', () => {
    const vilnius = placeOf('vilnius');
    expect(resolve({ lat: 54.7, lon: 25.3 }, [vilnius])).toEqual({
      place: vilnius,
      municipalities: [municipalityOf(vilnius).code],
      abroadKm: null,
      locatedAt: NOW,
    });
  });

  test('gives the nearest Lithuanian place, and watches the nearest three', () => {
    const lithuanian = PLACES.filter(isLithuanian);
    for (const point of pointsAroundLithuania(50)) {
      const nearest = byDistance(lithuanian, point).map(({ item }) => item);
      const { place, municipalities } = resolve(point);
      expect(place).toBe(nearest[0]);
      expect(new Set(municipalities)).toEqual(
        new Set(nearest.slice(0, 3).map((each) => municipalityOf(each).code))
      );
    }
  });

  test('gives nothing where the list has no Lithuanian place', () => {
    expect(resolve(SOVETSK, [placeOf('tartu')])).toBeNull();
  });
});

describe('a place far from the rest of its municipality', () => {
  const stray = village('stray', 'Klaida', 'Trakų rajono', 55.6, 23.9);

  test('is never chosen or watched', () => {
    expect(resolve(stray, [stray, ...PLACES])).toEqual(resolve(stray));
  });
});

describe('a fix that wanders to another district', () => {
  const [before, after] = ['kaunas-aleksotas', 'kaunas-dainava'].map(placeOf);
  const metres = distanceKm(before, after) * 1000;

  test.each([
    [metres + 100, before],
    [metres - 100, after],
    [NaN, after],
    [Infinity, after],
    [-1, after],
  ])('keeps the place only within its accuracy: %i m', (accuracy, place) => {
    expect(resolve({ ...after, accuracy }, PLACES, before).place).toBe(place);
  });

  test('watches the municipality of the place that stays', () => {
    const trakai = placeOf('trakai');
    const mine = resolve({ ...after, accuracy: 90_000 }, PLACES, trakai);
    expect(mine.municipalities).toEqual([
      municipalityOf(trakai).code,
      municipalityOf(after).code,
    ]);
  });
});

describe('the border', () => {
  test('has every place on its own side', () => {
    expect(onWrongSideOfBorder(PLACES)).toEqual([]);
  });

  test.each([
    ['the Dieveniškės salient', 54.194, 25.625, true],
    ['the lagoon', 55.45, 21.18, true],
    ['Sovetsk', SOVETSK.lat, SOVETSK.lon, false],
    ['Daugavpils', 55.872, 26.505, false],
  ])('is an outline, not a box: %s', (_, lat, lon, inside) => {
    expect(isInLithuania({ lat, lon })).toBe(inside);
  });

  test('abroad, a fix gives a Lithuanian place and its distance', () => {
    const tartu = placeOf('tartu');
    const { place, abroadKm } = resolve(tartu);
    expect(place.countryCode).toBe('LT');
    expect(abroadKm).toBe(Math.round(distanceKm(tartu, place)));
  });

  test('a fix is not abroad while its accuracy circle crosses it', () => {
    expect(kmToBorder(SOVETSK)).toBeCloseTo(2.2, 1);
    expect(resolve({ ...SOVETSK, accuracy: 2000 }).abroadKm).toBeGreaterThan(0);
    expect(resolve({ ...SOVETSK, accuracy: 2500 }).abroadKm).toBeNull();
  });
});

const bandOf = (lat) => Math.floor(lat * 10);

/** Each municipality's county, and its edges by tenth of a degree of latitude. */
const readShapes = () =>
  readShared('reference/geo/municipalities.json').features.map(
    ({ geometry: { type, coordinates }, properties: { county } }) => {
      const bands = [];
      for (const ring of coordinates.flat(type === 'Polygon' ? 0 : 1)) {
        ring.slice(1).forEach(([x2, y2], index) => {
          const [x1, y1] = ring[index];
          const [low, high] = y1 < y2 ? [y1, y2] : [y2, y1];
          for (let band = bandOf(low); band <= bandOf(high); band++) {
            (bands[band] ??= []).push({ x1, y1, x2, y2 });
          }
        });
      }
      return { county, bands };
    }
  );

const holds = ({ bands }, { lat, lon }) => {
  const crossed = (bands[bandOf(lat)] ?? []).filter(
    ({ x1, y1, x2, y2 }) =>
      y1 > lat !== y2 > lat && lon < x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1)
  );
  return crossed.length % 2 === 1;
};

describeShared("locating on LHMT's list", () => {
  const places = realPlaces();

  test.each(readShared('cases/location.json').cases)('$label', (expected) => {
    const mine = resolve(expected, places);
    expect(mine.place.code).toBe(expected.nearest);
    expect(distanceKm(expected, mine.place)).toBeCloseTo(expected.km, 0);
    expect(mine.abroadKm).toBe(
      expected.inLithuania ? null : Math.round(expected.km)
    );
    expect(countiesWatched(mine)).toEqual(
      expect.arrayContaining(expected.county ? [expected.county] : [])
    );
  });

  test('all 2,444 places are on their own side of the border', () => {
    expect(places).toHaveLength(2444);
    expect(onWrongSideOfBorder(places)).toEqual([]);
  });

  test('only one entry is passed over at its own coordinates', () => {
    const passedOver = places
      .filter(isLithuanian)
      .filter((place) => distanceKm(place, resolve(place, places).place) > 0);
    expect(passedOver).toHaveLength(1);
  });

  test('the true county is watched for 99% of fixes', () => {
    const shapes = readShapes();
    const outcomes = pointsAroundLithuania(4000).flatMap((point) => {
      const truth = shapes.find((shape) => holds(shape, point));
      if (!truth) return [];
      const watched = countiesWatched(resolve(point, places));
      return [watched.includes(truth.county)];
    });
    const share = outcomes.filter(Boolean).length / outcomes.length;
    expect(outcomes.length).toBeGreaterThan(1000);
    expect(share).toBeGreaterThanOrEqual(0.99);
  });
});
