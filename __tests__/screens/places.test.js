import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { showToast } from '@components/common/Toasts';
import { createFakeLhmt } from '../support/fakeLhmt';
import { SEATS } from '@domain/places/municipalities';
import {
  addPlace,
  HOUR,
  id,
  launch,
  launchAt,
  maybe,
  pass,
  pick,
  SECOND,
  tap,
  type,
} from '../support/renderApp';

const codes = (prefix) =>
  screen
    .queryAllByTestId(new RegExp(`^${prefix}-(?!name)`))
    .map(({ props }) => props.testID.slice(prefix.length + 1));

const diskWith = (places) =>
  new Map([
    [
      'live:user:places',
      JSON.stringify({
        version: 1,
        state: {
          saved: places.map((place) => ({ id: place.code, place, addedAt: 0 })),
          currentCode: places[0].code,
          followLocation: false,
          introduced: true,
        },
      }),
    ],
  ]);

describe('Place Search', () => {
  test('highlights the match, tells namesakes apart, and Enter takes a clear winner', async () => {
    const { lhmt } = await launch();
    await tap('choose-place');
    await type('papis');
    expect(id('search-result-papiskes')).toHaveTextContent(
      /PapiškėsTrakų r\. sav\. · \d+.km south of Trakai/
    );
    expect(id('search-result-papiskes-2')).toHaveTextContent(/west of Trakai/);
    await type(' SIAU');
    expect(
      within(id('search-result-siauliai')).getByTestId('match')
    ).toHaveTextContent('Šiau');
    expect(lhmt.requests).toHaveLength(1);
    fireEvent(id('search-input'), 'submitEditing');
    await pass(SECOND);
    expect(id('place-name')).toHaveTextContent('Šiauliai');
  });

  test('Enter picks none of equal namesakes, and the one picked is told apart everywhere', async () => {
    const { restart } = await launchAt('kaunas');
    await tap('open-search');
    await type('Papiškės');
    fireEvent(id('search-input'), 'submitEditing');
    await pass(SECOND);
    await tap('search-result-papiskes-2');
    await restart();
    const which = /Trakų r\. sav\. · 22 km west of Trakai/;
    expect(id('open-places')).toHaveTextContent(which);
    await tap('open-places');
    expect(codes('place')).toEqual(['kaunas', 'papiskes-2']);
    expect(id('place-papiskes-2')).toHaveTextContent(which);
    await tap('add-place');
    expect(id('history-papiskes-2')).toHaveTextContent(which);
  });

  test('shows three of a city’s districts, and the rest on request', async () => {
    const lhmt = createFakeLhmt();
    const district = lhmt.places.find(({ code }) => code === 'kaunas-dainava');
    lhmt.places = [
      ...lhmt.places,
      ...[...'ABCD'].map((letter) => ({
        ...district,
        code: `kaunas-${letter}`,
        name: `Kaunas (${letter}ys)`,
      })),
    ];
    await launch({ lhmt });
    await tap('choose-place');
    await type('kaunas');
    expect(codes('search-result-kaunas')).toHaveLength(3);
    await tap('more-districts');
    expect(codes('search-result-kaunas')).toHaveLength(6);
  });

  test('a town abroad has its Lithuanian name in Lithuanian', async () => {
    const { device } = await launch({ language: 'lt-LT' });
    await tap('choose-place');
    await type('riga');
    expect(id('search-result-riga')).toHaveTextContent(/^Ryga/);
    await tap('search-result-riga');
    expect(id('place-name')).toHaveTextContent('Ryga');
    expect(device.widgets.at(-1).placeName).toBe('Ryga');
  });

  test.each(['saved-vilnius', 'history-vilnius'])(
    '%s opens a saved place with no toast',
    async (target) => {
      await launchAt('vilnius');
      await addPlace('kaun', 'kaunas');
      await tap('open-search');
      if (target.startsWith('saved')) await type('viln');
      await tap(target);
      expect(id('place-name')).toHaveTextContent('Vilnius');
      expect(maybe('toast')).toBeNull();
    }
  );

  test('a place with wrong coordinates is measured from its municipality', async () => {
    const lhmt = createFakeLhmt();
    const garliava = lhmt.places.find(({ code }) => code === 'garliava');
    lhmt.places = [
      ...lhmt.places,
      {
        ...garliava,
        code: 'silgaliai',
        name: 'Šilgaliai',
        administrativeDivision: 'Klaipėdos rajono savivaldybė',
      },
    ];
    await launchAt('silgaliai', { lhmt });
    expect(screen.getByText(/Klaipėdos weather station, \d\d km/)).toBeTruthy();
  });

  test('explains no results, and offers suggestions below two letters', async () => {
    await launch();
    await tap('choose-place');
    await type('qqqqzzzz');
    expect(id('no-results')).toHaveTextContent(/Try the Lithuanian name/);
    await type(' k ');
    expect(maybe('no-results')).toBeNull();
    await tap('clear-query');
    expect(id('search-input').props.value).toBe('');
    expect(id('town-vilnius')).toBeTruthy();
  });

  test('a first run offline shows a retry, not "No results"', async () => {
    await launch({ online: false });
    await tap('choose-place');
    await type('kaun');
    expect(id('list-failure')).toHaveTextContent(/Try again/);
    expect(maybe('no-results')).toBeNull();
  });

  test('history keeps the last ten, each place once', async () => {
    await launchAt('vilnius');
    const picked = [...SEATS.slice(1, 11), SEATS[5]];
    for (const { name, code } of picked) await addPlace(name, code);
    await tap('open-search');
    const latestFirst = [...new Set(picked.map(({ code }) => code).reverse())];
    expect(codes('history')).toEqual(latestFirst);
  });
});

describe('Places', () => {
  test('a duplicate gets a toast and opens the saved place', async () => {
    await launch({ disk: diskWith(SEATS.slice(0, 2)) });
    await addPlace('kaun', 'kaunas');
    expect(screen.getByText('Kaunas is already saved')).toBeTruthy();
    expect(id('place-name')).toHaveTextContent('Kaunas');
    await tap('open-places');
    expect(codes('place')).toEqual(['vilnius', 'kaunas']);
  });

  test('the 21st is refused and all 20 stay', async () => {
    const { restart } = await launch({ disk: diskWith(SEATS.slice(0, 20)) });
    await addPlace('garl', 'garliava');
    expect(id('places-full')).toHaveTextContent(/up to 20 places/);
    await type('garli');
    expect(maybe('places-full')).toBeNull();
    await tap('search-result-garliava');
    await tap(screen.getByText('Open Places'));
    expect(id('add-place')).toBeTruthy();
    await restart();
    await tap('open-places');
    expect(codes('place')).toEqual(SEATS.slice(0, 20).map(({ code }) => code));
  });

  test('buttons and screen reader actions reorder and delete, with undo', async () => {
    await launch({ disk: diskWith(SEATS.slice(0, 3)) });
    await tap('open-places');
    await tap('edit-places');
    await tap('moveUp-klaipeda');
    expect(codes('place')).toEqual(['vilnius', 'klaipeda', 'kaunas']);
    fireEvent(id('place-vilnius'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await pass(SECOND);
    expect(codes('place')).toEqual(['klaipeda', 'kaunas']);
    expect(id('place-klaipeda')).toHaveAccessibleName(/shown now/);
    await tap(screen.getByText('Undo'));
    expect(codes('place')).toEqual(['vilnius', 'klaipeda', 'kaunas']);
    expect(id('place-vilnius')).toHaveAccessibleName(/shown now/);
  });

  describe('deleting', () => {
    const press = async (target, pageY = 120) => {
      fireEvent.press(target, {
        nativeEvent: { pageX: 300, pageY, timestamp: performance.now() },
      });
      await pass(150);
    };
    beforeEach(async () => {
      await launch({ disk: diskWith(SEATS.slice(0, 3)) });
      await tap('open-places');
      await tap('edit-places');
    });

    test('by a double tap deletes one', async () => {
      await press(id('delete-vilnius'));
      await press(id('delete-kaunas'));
      expect(codes('place')).toEqual(['kaunas', 'klaipeda']);
    });

    test('by quick taps on two rows deletes both', async () => {
      await press(id('delete-klaipeda'), 232);
      await press(id('delete-kaunas'), 176);
      expect(codes('place')).toEqual(['vilnius']);
    });

    test('is not undone by a double tap’s second half, and a move is made once', async () => {
      await press(id('delete-klaipeda'));
      await press(screen.getByText('Undo'), 130);
      await pass(SECOND);
      await press(id('moveDown-vilnius'));
      await press(id('moveDown-kaunas'));
      expect(codes('place')).toEqual(['kaunas', 'vilnius']);
    });

    test('can still be undone after other news', async () => {
      await tap('delete-kaunas');
      act(() => showToast('Your location is now Alytus'));
      expect(id('toast')).toHaveTextContent(/Kaunas deleted\sYour location/);
      await tap(screen.getByText('Undo'));
      expect(codes('place')).toHaveLength(3);
    });

    test('two in turn can be undone, by a double tap too', async () => {
      await tap('delete-kaunas');
      await tap('delete-vilnius');
      expect(id('toast')).toHaveTextContent(/Kaunas, Vilnius deleted/);
      await press(screen.getByText('Undo'));
      await press(id('delete-klaipeda'));
      expect(codes('place')).toEqual(['vilnius', 'kaunas', 'klaipeda']);
      await pass(SECOND);
      expect(maybe('toast')).toBeNull();
    });

    test('is final once its toast has gone', async () => {
      await tap('delete-kaunas');
      await pass(9 * SECOND);
      await tap('delete-vilnius');
      await tap(screen.getByText('Undo'));
      expect(codes('place')).toEqual(['vilnius', 'klaipeda']);
    });

    test.each(['kaunas', 'klaipeda'])(
      'the current place, opening %s and Undo leave Home there',
      async (code) => {
        await tap('delete-vilnius');
        await tap(`place-${code}`);
        await tap(screen.getByText('Undo'));
        await tap('open-places');
        expect(codes('place')).toHaveLength(3);
        expect(id(`place-${code}`)).toHaveAccessibleName(/shown now/);
      }
    );
  });

  test('rows have their warning and forecast, which never delay the list', async () => {
    const lhmt = createFakeLhmt();
    lhmt.alerts = [
      {
        areas: ['Kauno apskritis'],
        from: Date.parse('2027-01-07'),
        to: Date.parse('2027-01-07') + 20 * HOUR,
        severity: 'Extreme',
      },
    ];
    await launch({ lhmt, disk: diskWith(SEATS.slice(0, 20)) });
    lhmt.faults = { 'long-term': { delay: 3 * SECOND } };
    await tap('open-places');
    expect(id('place-kaunas')).toHaveTextContent('KaunasKauno m. sav.');
    await pass(3 * SECOND);
    expect(id('place-kaunas')).toHaveTextContent(/6°$/);
    expect(id('place-kaunas')).toHaveAccessibleName(
      /Red warning: Wind, until .*, 6 degrees, Overcast/
    );
    const badgeOf = (code) =>
      within(id(`place-${code}`)).queryByTestId('badge-red');
    expect(badgeOf('kaunas')).toBeTruthy();
    expect(badgeOf('vilnius')).toBeNull();
  });

  test('deleting the last leads to Place Search, also after a restart', async () => {
    const { restart } = await launchAt('kaunas');
    await tap('open-places');
    await tap('edit-places');
    await tap('delete-kaunas');
    expect(id('search-input')).toBeTruthy();
    await restart();
    await pick('viln', 'vilnius');
    expect(id('place-name')).toHaveTextContent('Vilnius');
  });

  test('a saved place outlives Clear cache and a list without it', async () => {
    const { lhmt, restart } = await launchAt('garliava');
    await tap('tab-more');
    await tap('open-settings');
    await tap('clear-cache');
    lhmt.places = lhmt.places.filter(({ code }) => code !== 'garliava');
    await restart();
    expect(id('place-name')).toHaveTextContent('Garliava');
    expect(id('current-temperature')).toHaveTextContent('4°');
  });
});
