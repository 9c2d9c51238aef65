// Runs the app's own client once against each of LHMT's sources.
//   --via <prefix>   takes the place of "https://", to reach a server of your own
//   --out <folder>   where the raw replies are saved
const fs = require('node:fs');
const Module = require('node:module');
const path = require('node:path');
const { parseArgs } = require('node:util');
const esbuild = require('esbuild');

const ROOT = path.resolve(__dirname, '../..');

const loadProbes = () => {
  const entry = path.join(__dirname, 'live/probes.js');
  const [{ text }] = esbuild.buildSync({
    entryPoints: [entry],
    tsconfig: path.join(ROOT, 'tsconfig.json'),
    platform: 'node',
    bundle: true,
    write: false,
  }).outputFiles;
  const probes = new Module(entry);
  probes._compile(text, entry);
  return probes.exports;
};

const main = async () => {
  const { via = null, out = path.join(ROOT, '.cache/live') } = parseArgs({
    options: { via: { type: 'string' }, out: { type: 'string' } },
  }).values;
  const folder = path.join(out, new Date().toISOString().replace(/:/g, '-'));
  fs.mkdirSync(folder, { recursive: true });

  let requests = 0;
  const save = (url, data) => {
    const name = url
      .split('meteo.lt/')
      .pop()
      .replace(/[^\w.-]+/g, '_');
    fs.writeFileSync(path.join(folder, `${++requests}-${name}`), data);
  };
  for await (const { name, faults } of loadProbes().probeAll(via, save)) {
    console.log(`${name}: ${faults.join('; ') || 'fine'}`);
    if (faults.length > 0) process.exitCode = 1;
  }
  console.log(`${requests} replies are in ${folder}`);
};

void main();
