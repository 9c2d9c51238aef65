import fc from 'fast-check';
import { resolveFix } from '@domain/places/locate';
import { SEATS } from '@domain/places/municipalities';
import { enclose, surroundingsOf } from '@domain/places/surroundings';
import { describeShared } from '../support/shared';
import { realPlaces } from './placesFixtures';

const spread = (degrees, numRuns, seed) =>
  fc
    .sample(fc.noBias(fc.array(fc.nat(2000), { minLength: 2, maxLength: 2 })), {
      seed,
      numRuns,
    })
    .map((pair) => pair.map((value) => (value / 1000 - 1) * degrees));
const moved = (from, [north, east]) => ({
  ...from,
  lat: from.lat + north,
  lon: from.lon + east,
});

const madeUpPlaces = () =>
  spread(0.25, 2000, 1).map((offset, index) => ({
    ...moved(SEATS[index % SEATS.length], offset),
    code: `village-${index}`,
  }));

/** The share of fixes so far from a place that its surroundings enclose. */
const enclosedShare = (places, degrees) => {
  const offsets = spread(degrees, 300, 2);
  const enclosed = offsets.filter((offset, index) => {
    const place = places[(index * 7) % places.length];
    const around = surroundingsOf(place, places);
    const fix = { ...moved(place, offset), accuracy: 20 };
    if (!enclose(around, fix)) return false;
    expect(resolveFix(fix, around, place, 0)).toEqual(
      resolveFix(fix, places, place, 0)
    );
    return true;
  });
  return enclosed.length / offsets.length;
};

const namesAsTheWholeList = (placesOf) =>
  test('a fix that they enclose is named as by the whole list', () => {
    const places = placesOf().filter(({ countryCode }) => countryCode === 'LT');
    expect(enclosedShare(places, 0.02)).toBeGreaterThan(0.95);
    expect(enclosedShare(places, 0.2)).toBeLessThan(0.8);
  });

describe('surroundings', () => namesAsTheWholeList(madeUpPlaces));
describeShared('surroundings on LHMT’s list', () =>
  namesAsTheWholeList(realPlaces)
);
