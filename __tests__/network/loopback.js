// The fake provider behind a real HTTP server on this machine.
import { createServer } from 'node:http';
import axios from 'axios';
import { createFakeLhmt } from '../support/fakeLhmt';

/** For one test file. `handle` takes the place of the fake for a test. */
export const serveOnLoopback = () => {
  const served = { lhmt: null, handle: null, prefix: '' };
  const server = createServer((request, response) => {
    if (served.handle) return served.handle(request, response);
    const { status, body, delay, headers } = served.lhmt.respond(
      `https:/${request.url}`
    );
    const timer = setTimeout(
      () => response.writeHead(status, headers).end(body),
      delay
    );
    response.on('close', () => clearTimeout(timer));
  });

  beforeAll(async () => {
    axios.defaults.proxy = false;
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    served.prefix = `http://127.0.0.1:${server.address().port}/`;
  });
  beforeEach(() => {
    served.lhmt = createFakeLhmt();
    served.handle = null;
  });
  afterEach(() => {
    jest.useRealTimers();
  });
  afterAll(() => {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  });
  return served;
};

/** The failure's kind, or "ok". */
export const outcomeOf = (request) =>
  request.then(
    () => 'ok',
    (error) => error.failure?.kind ?? error
  );

/** Stops the app's clock and timeouts, and leaves sockets running. */
export const holdClock = () =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });

export const until = async (isMet) => {
  while (!isMet()) await new Promise(setImmediate);
};
