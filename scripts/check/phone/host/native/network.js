// Requests, after NetworkingModule.kt and RCTNetworking.mm, answered by the fake provider.
const { EMITTER } = require('./stubs');

const LATENCY = 20;

const networkModules = (phone, app) => {
  const cancels = new Map();
  let lastId = 0;

  const send = (id, url, timeout) => {
    const after = (ms, run) => cancels.set(id, phone.clock.after(ms, run));
    const complete = (error, timedOut = false) => {
      cancels.delete(id);
      app.emit('didCompleteNetworkResponse', [id, error, timedOut]);
    };
    if (phone.network === 'none') return after(0, () => complete('offline'));

    const { status, headers = {}, body, delay } = phone.lhmt.respond(url);
    // With a timeout of 0, OkHttpClientProvider.kt sets no limit at all. Its call
    // timeout is no SocketTimeoutException, so NetworkEventUtil.kt does not flag it.
    if (timeout > 0 && delay > timeout) {
      return after(timeout, () => complete('timeout', phone.os === 'ios'));
    }
    return after(LATENCY + delay, () => {
      app.emit('didReceiveNetworkResponse', [id, status, headers, url]);
      app.emit('didReceiveNetworkData', [id, body]);
      complete(null);
    });
  };
  const sendRequest = {
    android: (_method, url, id, _headers, _data, _type, _parts, timeout) =>
      send(id, url, timeout),
    ios: ({ url, timeout }, onId) => {
      onId(++lastId);
      send(lastId, url, timeout);
    },
  };

  return {
    Networking: {
      ...EMITTER,
      sendRequest: sendRequest[phone.os],
      abortRequest: (id) => cancels.get(id)?.(),
    },
    RNCNetInfo: {
      ...EMITTER,
      configure: () => {},
      // ConnectivityReceiver.java and RNCConnectionStateWatcher.m give what they last heard.
      getCurrentState: async () => {
        const type = phone.staleNetwork ?? phone.network;
        return { type, isConnected: !['none', 'unknown'].includes(type) };
      },
    },
  };
};

module.exports = { networkModules };
