import {
  MUNICIPALITIES,
  municipalityNamed,
  municipalityOf,
  SEATS,
  seatOf,
} from '@domain/places/municipalities';
import { createFormatter } from '@domain/wording/formatter';
import { genitiveOf } from '@domain/wording/genitive';
import { placeDetail } from '@domain/wording/places';
import { fakePlaces, village } from './placesFixtures';

const format = createFormatter('en', 'ms');
const details = (listed) =>
  listed.map((place) => placeDetail(place, listed, format));
const named = (wanted) => fakePlaces().filter(({ name }) => name === wanted);

describe("a row's detail", () => {
  test('is the municipality, or the region and country abroad', () => {
    expect(details([...named('Garliava'), ...named('Tartu')])).toEqual([
      'Kauno r. sav.',
      'Tartu maakond, Estonia',
    ]);
  });

  test('places namesakes of one municipality from its seat', () => {
    expect(details(named('Papiškės'))).toEqual([
      'Trakų r. sav. · 16 km south of Trakai',
      'Trakų r. sav. · 22 km west of Trakai',
    ]);
  });

  test('needs no more for namesakes in two municipalities', () => {
    const elsewhere = village('p', 'Papiškės', 'Utenos rajono', 55.5, 25.5);
    expect(details([named('Papiškės')[0], elsewhere])).toEqual([
      'Trakų r. sav.',
      'Utenos r. sav.',
    ]);
  });

  test('does not place a seat from itself', () => {
    const twin = village('utena-2', 'Utena', 'Utenos rajono', 55.6, 25.6);
    expect(details([...named('Utena'), twin])).toEqual([
      'Utenos r. sav.',
      expect.stringContaining('north of Utena'),
    ]);
  });

  test('places a village from its namesake town where both lie the same way', () => {
    const town = village('liepos', 'Liepos', 'Utenos rajono', 55.5, 25.2);
    const beside = { ...town, code: 'liepos-2', lat: 55.49 };
    expect(details([beside, town])).toEqual([
      'Utenos r. sav. · 1 km south of Liepos',
      expect.stringContaining('west of Utena'),
    ]);
  });
});

describe('municipalities', () => {
  test('are named by their seat’s genitive, but for three', () => {
    const others = SEATS.filter(
      ({ name, municipality }) =>
        !municipality.startsWith(`${genitiveOf(name)} `)
    );
    expect(others.map(({ name }) => genitiveOf(name))).toEqual([
      'Gargždų',
      'Naujosios Akmenės',
      'Neringos (Nidos)',
    ]);
  });

  test('all 60 have one of the 55 seats', () => {
    const seats = MUNICIPALITIES.map(({ name }) =>
      seatOf({ municipality: name, countryCode: 'LT' })
    );
    expect(seats).toHaveLength(60);
    expect(new Set(seats)).toEqual(new Set(SEATS));
  });

  test.each(['Kauno rajono savivaldybė', 'Kauno r. sav.', 'KAUNO RAJ. SAV'])(
    '"%s" is the district, not the city',
    (name) => {
      expect(municipalityNamed(name).shortName).toBe('Kauno r. sav.');
    }
  );

  test('a foreign place has none', () => {
    expect(municipalityOf({ ...SEATS[0], countryCode: 'LV' })).toBeUndefined();
  });
});
