// Fails where the app's rules answer differently on Hermes than on Node.
const { isDeepStrictEqual } = require('node:util');
const { enginesFor, NO_HERMES } = require('../engines');

const excerpt = (value) => JSON.stringify(value)?.slice(0, 400);

const faultIn = (expected, actual) => {
  if (expected.error) return `Node threw ${expected.error}`;
  if (actual.error) return `Hermes threw ${actual.error}`;
  if (expected.results.length === 0) return 'there is nothing to compare';
  if (isDeepStrictEqual(expected, actual)) return null;
  const index = expected.results.findIndex(
    (result, at) => !isDeepStrictEqual(result, actual.results[at])
  );
  return [
    `result ${index} differs`,
    `  Node:   ${excerpt(expected.results[index])}`,
    `  Hermes: ${excerpt(actual.results[index])}`,
  ].join('\n');
};

const { node, hermes } = enginesFor(require.resolve('./hermesCases'));

if (hermes) {
  // Far from Vilnius, so that any use of the device's zone shows.
  process.env.TZ = 'America/New_York';
  const onHermes = hermes(null);
  process.env.TZ = 'Europe/Vilnius';
  for (const [name, expected] of Object.entries(node(null))) {
    const fault = faultIn(expected, onHermes[name]);
    if (fault) process.exitCode = 1;
    console.log(
      fault
        ? `FAIL ${name}: ${fault}`
        : `ok   ${name} (${expected.results.length} results)`
    );
  }
} else {
  console.log(`Skipped. ${NO_HERMES}`);
}
