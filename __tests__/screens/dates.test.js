import { screen } from '@testing-library/react-native';
import { createFakeLhmt } from '../support/fakeLhmt';
import { id, launchAt, maybe, tap } from '../support/renderApp';

test('On This Day names a year that failed, and claims no record without it', async () => {
  const lhmt = createFakeLhmt();
  lhmt.observed = (_, time) => {
    const year = new Date(time).getUTCFullYear();
    return year === 2021 ? -25 : year - 2020;
  };
  lhmt.faults = { 'observations/2021-': { status: 500 } };
  await launchAt('kaunas', { lhmt });
  await tap('open-on-this-day');
  expect(screen.getAllByTestId(/^year-/)).toHaveLength(9);
  expect(id('failure')).toHaveTextContent(/Not loaded: 2021\./);
  expect(maybe('record')).toBeNull();
  expect(screen.queryByText('Record low')).toBeNull();

  lhmt.faults = {};
  await tap(screen.getByText('Try again'));
  expect(screen.getByText('−25.0° (2021)')).toBeTruthy();
});

test('Calendar steps by month, and shows the year', async () => {
  await launchAt('kaunas', { now: '2026-12-28T10:00:00Z', language: 'lt-LT' });
  await tap('tab-more');
  await tap('open-calendar');
  expect(screen.getByText('2026 m. gruodis')).toBeTruthy();
  for (let month = 0; month < 3; month++) await tap('next-month');
  expect(screen.getByText('2027 m. kovas')).toBeTruthy();
  expect(id('feast-holiday')).toHaveTextContent(
    /^Šventinė \(nedarbo\) diena.*Velyk/
  );
  await tap('previous-month');
  expect(screen.getByText('Vasario 28 d., sekmadienis')).toBeTruthy();
});

test('Calendar comes back to the 31st after a short month', async () => {
  await launchAt('kaunas', { now: '2027-03-31T10:00:00Z' });
  await tap('name-days');
  await tap('previous-month');
  await tap('next-month');
  expect(screen.getByText('Wednesday, 31 March')).toBeTruthy();
});

test('Home names today’s holiday beside the name days', async () => {
  await launchAt('kaunas', { now: '2027-02-16T10:00:00Z', language: 'lt' });
  expect(id('name-days')).toHaveTextContent(
    /^Lietuvos valstybės atkūrimo dienaVardadieniai: \w/
  );
});

test('On This Day names a year that is left out for gaps', async () => {
  const lhmt = createFakeLhmt();
  lhmt.faults = { 'observations/2021-': { status: 404 } };
  await launchAt('kaunas', { lhmt });
  await tap('open-on-this-day');
  expect(screen.getByText(/^Left out for gaps.*: 2021\.$/)).toBeTruthy();
});

test('a town abroad has its Lithuanian name, and a reason for no past years', async () => {
  await launchAt('riga', { language: 'lt' });
  await tap('open-on-this-day');
  expect(screen.getByText(/tik Lietuvos stočių/)).toBeTruthy();
  await tap('tab-more');
  await tap('open-water');
  expect(screen.getByText(/„Ryga“/)).toBeTruthy();
});
