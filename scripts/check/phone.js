// Runs both release bundles through the journeys, on a fake of the native side.
// A folder that holds android.js and ios.js may be named; else they are built.
const path = require('node:path');
const { createPhone, loadBundle } = require('./phone/host');
const { buildBundle, PLATFORMS } = require('./releaseBundle');

const journeys = {
  ...require('./phone/journeys/screens'),
  ...require('./phone/journeys/gestures'),
  ...require('./phone/journeys/location'),
  ...require('./phone/journeys/background'),
  ...require('./phone/journeys/taps'),
  ...require('./phone/journeys/tray'),
};

/** Any exception or logged error fails a journey, also one that the app caught. */
const faultsOf = async (journey, phone) => {
  const note = (error) => phone.errors.push(error?.message ?? String(error));
  process.on('unhandledRejection', note).on('uncaughtException', note);
  await journey(phone).catch(note);
  await phone.clock.pass(0);
  phone.kill();
  process.off('unhandledRejection', note).off('uncaughtException', note);
  return [...new Set(phone.errors)];
};

const main = async (folder) => {
  for (const os of PLATFORMS) {
    const bundle = loadBundle(
      folder ? path.resolve(folder, `${os}.js`) : buildBundle(os)
    );
    for (const [name, journey] of Object.entries(journeys)) {
      const faults = await faultsOf(journey, createPhone(os, bundle));
      console.log(`${faults.length ? 'FAIL' : 'ok  '} ${os}: ${name}`);
      faults.forEach((fault) => console.log(fault.replace(/^/gm, '     ')));
      if (faults.length) process.exitCode = 1;
    }
  }
};

void main(process.argv[2]);
