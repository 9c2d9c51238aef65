// The owner's command, against a server on this machine only.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { HOUR } from '@config/durations';
import { serveOnLoopback } from './loopback';

const server = serveOnLoopback();
let out;
beforeEach(() => {
  out = fs.mkdtempSync(path.join(os.tmpdir(), 'giedra-live-'));
  server.lhmt.faults = { 'Radar-composite': { status: 200, body: '.PNG' } };
});
afterEach(() => fs.rmSync(out, { recursive: true }));

const warningFile = (group) => ({
  pavojingi: { body: { phenomenon_groups: [{ area_groups: [group] }] } },
});

const checkLive = () =>
  new Promise((resolve) =>
    execFile(
      process.execPath,
      ['scripts/check/live.js', '--via', server.prefix, '--out', out],
      {
        cwd: path.resolve(__dirname, '../..'),
        env: { ...process.env, no_proxy: '*' },
      },
      (error, stdout) => resolve({ code: error?.code ?? 0, stdout })
    )
  );

test.each([
  ['an empty index', { list_JSON: { body: [] } }, /The index is empty/],
  [
    'quiet rows with unknown areas',
    warningFile({
      areas: [{ name: 'Pamarys' }],
      single_alerts: [{ phenomenon: 'none', rank: 0 }],
    }),
    /unknown key "rank"; unknown area "Pamarys"/,
  ],
  [
    'a red under a renamed key',
    warningFile({ alerts: [{ phenomenon: 'wind', severity: 'Extreme' }] }),
    /No single_alerts.*unknown key "alerts"/,
  ],
])('takes %s for no proof', async (_, faults, finding) => {
  Object.assign(server.lhmt.faults, faults);
  const { code, stdout } = await checkLive();
  expect(stdout).toMatch(/^warning index and file: not proven/m);
  expect(stdout).toMatch(finding);
  expect(code).toBe(1);
});

test('finds every source fine in under 20 requests, and saves each reply', async () => {
  server.lhmt.alerts = [
    { areas: ['Kauno apskritis'], from: Date.now(), to: Date.now() + HOUR },
  ];
  const { code, stdout } = await checkLive();
  expect(stdout.match(/: fine$/gm)).toHaveLength(9);
  expect(code).toBe(0);
  const [folder] = fs.readdirSync(out);
  expect(fs.readdirSync(path.join(out, folder))).toHaveLength(
    server.lhmt.requests.length
  );
  expect(server.lhmt.requests.length).toBeLessThan(20);
});

test('names all that it does not understand, and fails', async () => {
  const { lhmt } = server;
  lhmt.places = [
    ...lhmt.places,
    { ...lhmt.places[0], code: 'x', administrativeDivision: 'Nauja sav.' },
    { code: 'y' },
  ];
  lhmt.stations = [
    ...lhmt.stations,
    { ...lhmt.stations[0], code: 'naujoji-ams' },
  ];
  lhmt.step = () => ({
    conditionCode: 'frogs',
    windGust: undefined,
    windSpeed: '5',
  });
  lhmt.alerts = [
    {
      areas: ['Pajūris'],
      from: Date.now(),
      to: Date.now() + HOUR,
      phenomenon: 'ash',
      severity: 'Grave',
    },
  ];
  lhmt.faults = {
    'observations/latest': { body: '<html>' },
    'hydro-stations': { status: 500 },
  };

  const { code, stdout } = await checkLive();
  expect(code).toBe(1);
  for (const line of [
    /^places: 1 unread rows, such as {"code":"y"}; unknown municipality "Nauja sav."$/m,
    /^forecast: missing field "windGust"; unread windSpeed "5"; unknown condition code "frogs"$/m,
    /^stations: new station "naujoji-ams"$/m,
    /^observations: .*latest · HTTP 200 · Not JSON: <html>$/m,
    /^water stations: .*HTTP 500/m,
    /^warning index and file: Unknown area in: Pajūris; unknown area "Pajūris"; unknown phenomenon "ash"; unknown severity "Grave"$/m,
    /^radar frame: .*HTTP 404/m,
  ])
    expect(stdout).toMatch(line);
  expect(lhmt.requests.length).toBeLessThan(20);
});
