import { text as readText } from 'node:stream/consumers';
import { HOUR } from '@config/durations';
import { summaryWarnings } from '@domain/summary';
import { warningsOf } from '@domain/warnings/timeline';
import { createLiveClient } from '@network/lhmt/liveClient';
import { createProviders } from '@network/providers';
import { createHttpSummaryService } from '@network/summary/httpSummaryService';
import { createLocalSummaryService } from '@network/summary/localSummaryService';
import { outcomeOf, serveOnLoopback } from './loopback';

const server = serveOnLoopback();
let sent;

const summarise = async (reply, status = 200) => {
  const now = Date.now();
  server.lhmt.alerts = [
    { areas: ['Kauno apskritis'], from: now, to: now + HOUR },
  ];
  const client = createLiveClient({ proxyPrefix: server.prefix });
  const snapshot = await client.forecast('kaunas');
  const { alerts } = await client.warnings();
  server.handle = async (request, response) => {
    sent = { method: request.method, body: await readText(request) };
    response.writeHead(status).end(JSON.stringify(reply));
  };
  return createHttpSummaryService(server.prefix).summarise(
    snapshot,
    summaryWarnings(warningsOf(alerts, now), 'lt', now),
    'lt',
    { warningsChecked: false, windUnit: 'kmh' }
  );
};

test('the endpoint gets the forecast, warnings and language, and no place', async () => {
  expect(await summarise({ text: ' Debesuota. ' })).toBe('Debesuota.');
  expect(sent.method).toBe('POST');
  expect(JSON.parse(sent.body)).toEqual({
    language: 'lt',
    warningsChecked: false,
    windUnit: 'kmh',
    forecast: {
      issuedAt: expect.any(String),
      hours: expect.objectContaining({ length: 48 }),
      days: expect.arrayContaining([expect.objectContaining({ max: 6 })]),
    },
    warnings: [
      expect.objectContaining({ level: 'orange', untilFurtherNotice: false }),
    ],
  });
  expect(sent.body).not.toMatch(/kaun|LT0\d\d|"lat|"lon/i);
});

test.each([
  ['empty', { text: ' \n' }],
  ['too many words', { text: 'a '.repeat(121) }],
  ['too long', { text: 'a'.repeat(1501) }],
  ['of another shape', { summary: 'Cloudy.' }],
])('a reply that is %s fails', async (_, reply) => {
  expect(await outcomeOf(summarise(reply))).toBe('unreadable');
});

test('a 500 fails', async () => {
  expect(await outcomeOf(summarise({ text: 'Cloudy.' }, 500))).toBe(
    'unavailable'
  );
});

test.each(['lt', 'en'])(
  'the fixed %s text has 60 to 120 words',
  async (lng) => {
    const text = await createLocalSummaryService('').summarise(null, [], lng);
    expect(text.split(' ').length).toBeGreaterThanOrEqual(60);
    expect(text.split(' ').length).toBeLessThanOrEqual(120);
  }
);

test('a live build with no endpoint has no summary', () => {
  expect(createProviders({ demo: false, summaryUrl: null }).summary).toBeNull();
});
