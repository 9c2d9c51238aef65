// Real captures and reference data lie beside the project, where a checkout has them.
const fs = require('node:fs');
const path = require('node:path');

const folder = path.resolve(__dirname, '../../../shared');
const hasShared = fs.existsSync(path.join(folder, 'cases'));

const sharedPath = (file) => path.join(folder, file);
const readShared = (file) =>
  JSON.parse(fs.readFileSync(sharedPath(file), 'utf8'));

/** A suite that needs them: without them it is skipped, and says so. */
const describeShared = (name, suite) => {
  if (hasShared) return describe(name, suite);
  process.stderr.write(`Skipped, as ../shared is absent: ${name}\n`);
  return test.todo(`${name} (needs ../shared)`);
};

module.exports = { describeShared, hasShared, readShared, sharedPath };
