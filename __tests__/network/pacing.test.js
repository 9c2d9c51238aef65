import { MINUTE, SECOND } from '@config/durations';
import { createLiveClient } from '@network/lhmt/liveClient';
import { range } from '@utils/lists';
import { holdClock, outcomeOf, serveOnLoopback, until } from './loopback';

const server = serveOnLoopback();
let client;
let refusal;

beforeEach(() => {
  holdClock();
  client = createLiveClient({ proxyPrefix: server.prefix });
  refusal = null;
  server.handle = (request, response) => {
    const { body } = server.lhmt.respond(request.url);
    const refused = refusal && request.url.includes('api.meteo.lt');
    response.writeHead(refused ? 429 : 200, refusal ?? {}).end(body);
  };
});

const sent = () => server.lhmt.requests.length;
const forecast = (code = 'kaunas') => outcomeOf(client.forecast(code));

test('callers share a request in flight, and not a finished one', async () => {
  await Promise.all([forecast(), forecast()]);
  await Promise.all([client.waterReading('a'), client.waterReading('a')]);
  await Promise.all([client.warnings(), client.warnings()]);
  expect(sent()).toBe(4);
  await forecast();
  expect(sent()).toBe(5);
});

describe('after a 429', () => {
  /** Is refused once, and checks that nothing is sent for exactly `span`. */
  const expectPause = async (span) => {
    const before = sent();
    expect(await forecast()).toBe('busy');
    jest.advanceTimersByTime(span - 1);
    expect(await forecast('alytus')).toBe('busy');
    expect(sent()).toBe(before + 1);
    jest.advanceTimersByTime(1);
  };

  test('the pause doubles, and starts afresh after a success', async () => {
    refusal = {};
    await expectPause(15 * SECOND);
    await expectPause(30 * SECOND);
    refusal = null;
    expect(await forecast()).toBe('ok');
    refusal = {};
    await expectPause(15 * SECOND);
    await expectPause(30 * SECOND);
  });

  test.each([
    ['40', 40 * SECOND],
    ['3600', 60 * MINUTE],
    ['9999999', 24 * 60 * MINUTE],
    ['-1', 15 * SECOND],
    ['soon', 15 * SECOND],
  ])('Retry-After %s gives a pause of %d ms', async (header, span) => {
    refusal = { 'retry-after': header };
    await expectPause(span);
    refusal = null;
    expect(await forecast()).toBe('ok');
  });

  test('warnings are still checked', async () => {
    refusal = {};
    await forecast();
    expect(await outcomeOf(client.warnings())).toBe('ok');
  });

  test('a clock set back does not prolong the pause', async () => {
    refusal = {};
    await forecast();
    refusal = null;
    jest.setSystemTime(Date.now() - 60 * MINUTE);
    expect(await forecast()).toBe('ok');
  });
});

test('a long list stays under the limit and leaves room for Home', async () => {
  let answered = 0;
  const rows = range(200).map((row) =>
    client.waterReading(`vms-${row}`).then(() => answered++)
  );
  await until(() => answered === 120);
  expect(await forecast()).toBe('ok');
  expect(await outcomeOf(client.warnings())).toBe('ok');

  const burst = await Promise.all(range(80).map((n) => forecast(`p-${n}`)));
  expect(burst).toContain('busy');
  expect(sent()).toBeLessThan(180);

  jest.advanceTimersByTime(MINUTE);
  await Promise.all(rows);
  expect(answered).toBe(200);
});
