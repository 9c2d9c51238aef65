// Builds both release bundles as the native builds do, and holds them to a size.
const fs = require('node:fs');
const { fromRoot, run } = require('./native/project');
const { buildBundle, PLATFORMS } = require('./releaseBundle');

const MAX_BYTES = 5_600_000;
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const bytecodeSize = (platform) => {
  const source = buildBundle(platform);
  const bytecode = source.replace(/\.js$/, '.hbc');
  run(fromRoot(`node_modules/hermes-compiler/hermesc/${HERMESC}`), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    source,
  ]);
  return fs.statSync(bytecode).size;
};

const bytes = (count) => count.toLocaleString('en');

for (const platform of PLATFORMS) {
  const size = bytecodeSize(platform);
  const fits = size <= MAX_BYTES;
  console.log(
    `${fits ? 'ok  ' : 'FAIL'} ${platform}: ${bytes(size)} of ${bytes(MAX_BYTES)} bytes`
  );
  if (!fits) process.exitCode = 1;
}
