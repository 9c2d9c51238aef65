// Builds both release bundles as the native builds do, and holds them to a size.
const fs = require('node:fs');
const { fromRoot, reactNative, run } = require('./native/project');

const MAX_BYTES = 6_000_000;
const OUTPUT = '.cache/bundles';
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const bytecodeSize = (platform) => {
  const source = `${OUTPUT}/${platform}.js`;
  const bytecode = `${OUTPUT}/${platform}.hbc`;
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${source}`,
    `--sourcemap-output=${source}.map`
  );
  run(fromRoot(`node_modules/hermes-compiler/hermesc/${HERMESC}`), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    source,
  ]);
  return fs.statSync(fromRoot(bytecode)).size;
};

const bytes = (count) => count.toLocaleString('en');

fs.mkdirSync(fromRoot(OUTPUT), { recursive: true });
for (const platform of ['android', 'ios']) {
  const size = bytecodeSize(platform);
  const fits = size <= MAX_BYTES;
  console.log(
    `${fits ? 'ok  ' : 'FAIL'} ${platform}: ${bytes(size)} of ${bytes(MAX_BYTES)} bytes`
  );
  if (!fits) process.exitCode = 1;
}
