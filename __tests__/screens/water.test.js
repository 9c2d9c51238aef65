import { act, screen, within } from '@testing-library/react-native';
import { createFakeLhmt } from '../support/fakeLhmt';
import { id, launchAt, pass, tap } from '../support/renderApp';

const station = (code, name, waterBody, latitude, longitude) => ({
  code,
  name: `${name} VMS`,
  waterBody,
  coordinates: { latitude, longitude },
});
const STATIONS = [
  station('vilnia', 'Vilniaus', 'Vilnia', 54.68, 25.29),
  station('neris', 'Vilniaus', 'Neris', 54.69, 25.25),
  station('river', 'Tauragės', 'Jūra', 55.25, 22.28),
  station('lagoon', 'Juodkrantės', 'Kuršių marios', 55.53, 21.12),
  station('sea', 'Palangos', 'Baltijos jūra', 55.92, 21.05),
];

const openWater = async (faults = {}) => {
  const lhmt = Object.assign(createFakeLhmt(), {
    waterStations: STATIONS,
    faults,
  });
  await launchAt('vilnius', { lhmt });
  await tap('tab-more');
  await tap('open-water');
  // Jest lays nothing out, so the list is told what is in view.
  const viewableItems = STATIONS.map(({ code }) => ({ key: code }));
  act(() => id('water-list').props.onViewableItemsChanged({ viewableItems }));
  await pass(2000);
  return lhmt;
};
const order = () =>
  screen
    .getAllByTestId(/^water-(?!list)/)
    .map(({ props }) => props.testID.slice('water-'.length));

test('the sea and lagoon come first, and a row leads with its water body', async () => {
  await openWater();
  expect(order()).toEqual(['lagoon', 'sea', 'vilnia', 'neris', 'river']);
  expect(id('water-sea')).toHaveTextContent(
    /^Baltijos jūraPalangos station · \d+.km3\.4°12:00$/
  );
  expect(screen.getByText('Distances are from Vilnius.')).toBeTruthy();
  await tap('sort-byName');
  expect(order()).toEqual(['sea', 'lagoon', 'river', 'neris', 'vilnia']);
});

test('rows that fail alike give the reason once, and each has a retry', async () => {
  const lhmt = await openWater({ measured: { status: 500 } });
  expect(screen.getAllByText('Could not reach LHMT.')).toHaveLength(1);
  expect(screen.getAllByText('Try again')).toHaveLength(STATIONS.length);
  lhmt.faults = {};
  await tap(within(id('water-lagoon')).getByText('Try again'));
  expect(id('water-lagoon')).toHaveTextContent(/3\.4°12:00$/);
  expect(id('water-sea')).toHaveTextContent(/Could not reach LHMT/);
});
