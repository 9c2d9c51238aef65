const fs = require('node:fs');
const { fromRoot, reactNative } = require('./native/project');

const PLATFORMS = ['android', 'ios'];
const OUTPUT = '.cache/bundles';

/** Builds a platform's JavaScript as its native build does, and gives the file. */
const buildBundle = (platform) => {
  const file = fromRoot(`${OUTPUT}/${platform}.js`);
  fs.mkdirSync(fromRoot(OUTPUT), { recursive: true });
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`
  );
  return file;
};

module.exports = { buildBundle, PLATFORMS };
