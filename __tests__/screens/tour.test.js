import { act, screen } from '@testing-library/react-native';
import { fromMap } from '../support/mapPage';
import { id, launchAt, maybe, pass, tap } from '../support/renderApp';

test('every screen draws, in Lithuanian', async () => {
  const errors = jest.spyOn(console, 'error');
  await launchAt('kaunas', {
    language: 'lt-LT',
    build: { demo: true, demoScenario: 'storm' },
  });
  expect(id('warning-banner')).toHaveTextContent(/Oranžinis įspėjimas/);
  expect(id('summary')).toHaveTextContent(/Parengė dirbtinis intelektas/);

  await tap('day-2027-01-08');
  act(() =>
    id('chart-area').props.onLayout({ nativeEvent: { layout: { width: 350 } } })
  );
  await pass();
  expect(screen.getAllByTestId('hour-row')).toHaveLength(24);
  expect(screen.getByText('Sausio 8 d., penktadienis')).toBeTruthy();
  expect(maybe('broken')).toBeNull();
  await tap('back');
  await tap('open-on-this-day');
  expect(screen.getAllByTestId(/^year-/)).toHaveLength(10);
  await tap('back');
  await tap('open-places');
  expect(id('place-kaunas')).toHaveTextContent(/^KaunasKauno m. sav.−?\d+°$/);
  await tap('back');

  await tap('tab-warnings');
  expect(id('warnings-mine')).toHaveTextContent(/Vėjo gūsiai 24–28 m\/s/);
  await tap('tab-maps');
  const mayLoad = (url) =>
    id('map-page').props.onShouldStartLoadWithRequest({ url });
  expect([mayLoad('about:blank'), mayLoad('https://example.com/')]).toEqual([
    true,
    false,
  ]);
  await fromMap({ type: 'radar', times: [Date.now()], done: true });
  expect(id('radar-time')).toHaveTextContent('12:20');
  await tap('map-europe');
  expect(screen.getByText(/Latvijai, Estijai/)).toBeTruthy();
  await tap('map-roads');
  await fromMap({ type: 'pin', id: 'a2-ukmerge' });
  expect(id('station-sheet')).toHaveTextContent(/Dangos temperatūra−?\d+,\d°/);

  await tap('tab-more');
  await tap('open-water');
  await tap('sort-byName');
  expect(id('water-list')).toHaveTextContent(
    /Jūra ir mariosBaltijos jūraPalangos vandens matavimo stotis.*Upės ir ežeraiNemunas/
  );
  await tap('back');
  for (const [name, text] of [
    ['calendar', /Rūtenis/],
    ['settings', 'Valdiklio vieta'],
    ['about', 'Versija 1.0.0'],
  ]) {
    await tap(`open-${name}`);
    expect(screen.getByText(text)).toBeTruthy();
    await tap('back');
  }
  expect(errors).not.toHaveBeenCalled();
});
