import { fireEvent, screen, within } from '@testing-library/react-native';
import { SEATS } from '@domain/places/municipalities';
import {
  addPlace,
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
  test('highlights the match, tells namesakes apart, and Enter takes the first', async () => {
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

  test('explains no results, and offers suggestions below two letters', async () => {
    await launch();
    await tap('choose-place');
    await type('qqqqzzzz');
    expect(id('no-results')).toHaveTextContent(
      /Only places that LHMT forecasts for/
    );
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
