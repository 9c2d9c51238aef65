import axios from 'axios';
import { createFakeLhmt } from '../support/fakeLhmt';
import {
  HOUR,
  id,
  launch,
  launchAt,
  maybe,
  pass,
  tap,
} from '../support/renderApp';
import { screen } from '@testing-library/react-native';

const ENDPOINT = 'https://summary.example/v1';
const NOW = Date.parse('2027-01-07T10:20:00Z');

let requests;
let interceptor;
beforeEach(() => {
  requests = [];
  interceptor = axios.interceptors.request.use((config) => {
    if (config.url === ENDPOINT) requests.push(config.data);
    return config;
  });
});
afterEach(() => axios.interceptors.request.eject(interceptor));

const launchWith = ({ faults, alerts = [] } = {}) => {
  const lhmt = createFakeLhmt();
  lhmt.alerts = alerts;
  lhmt.faults = {
    [ENDPOINT]: { status: 200, body: { text: 'Mild today.' } },
    ...faults,
  };
  return launchAt('kaunas', { lhmt, build: { summaryUrl: ENDPOINT } });
};

test('the summary is hidden while forecasts fail for two days', async () => {
  const app = await launchWith();
  expect(id('summary')).toHaveTextContent(/Mild today/);
  app.lhmt.faults['long-term'] = { status: 500 };
  await app.restart(48 * HOUR);
  await pass();
  expect(id('day-2027-01-10')).toBeTruthy();
  expect(maybe('summary')).toBeNull();
  expect(requests).toHaveLength(1);
});

test('the request says that warnings are unchecked, and the wind unit', async () => {
  await launchWith({ faults: { list_JSON: { status: 500 } } });
  await tap('tab-more');
  await tap('open-settings');
  await tap(screen.getByRole('radio', { name: 'km/h' }));
  await tap('tab-home');
  expect(requests.at(-1)).toMatchObject({
    warnings: [],
    warningsChecked: false,
    windUnit: 'kmh',
  });
  expect(requests.at(-1).forecast.hours[0].windSpeed).toBe(5);
});

test('the request marks a warning that has no end', async () => {
  await launchWith({
    alerts: [{ areas: ['Kauno apskritis'], from: NOW - HOUR, to: null }],
  });
  expect(requests).toMatchObject([
    {
      warningsChecked: true,
      windUnit: 'ms',
      warnings: [{ untilFurtherNotice: true }],
    },
  ]);
});

test('"summary-down" hides the card of a demo that has been used', async () => {
  const { device } = await launchAt('kaunas', { build: { demo: true } });
  expect(id('summary')).toHaveTextContent(/sample summary/);
  screen.unmount();
  await launch({
    disk: device.disk,
    build: { demo: true, demoScenario: 'summary-down' },
  });
  await pass();
  expect(id('air-card')).toBeTruthy();
  expect(maybe('summary')).toBeNull();
});

test('a summary does not outlive its day', async () => {
  const app = await launchWith();
  await app.restart(11.5 * HOUR);
  await pass();
  expect(id('summary')).toHaveTextContent(/Mild today/);
  app.lhmt.faults[ENDPOINT] = { status: 500 };
  await app.resume(HOUR / 4);
  await pass();
  expect(maybe('summary')).toBeNull();
});
