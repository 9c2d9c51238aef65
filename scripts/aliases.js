const path = require('node:path');
const { compilerOptions } = require('../tsconfig.json');

/** tsconfig's path aliases, as Babel and Vite want them. */
module.exports = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
    alias.replace('/*', ''),
    path.resolve(__dirname, '..', folder.replace('/*', '')),
  ])
);
