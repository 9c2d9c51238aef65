// Packs mapPage/ with Leaflet and the base maps into one HTML string.
// The Metro, Vite and Jest configurations each call this as they start.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const root = path.resolve(__dirname, '..');

module.exports = () => {
  const [script, style] = buildSync({
    entryPoints: [path.join(root, 'mapPage/main.ts')],
    bundle: true,
    minify: true,
    target: 'es2017',
    loader: { '.png': 'empty' },
    outdir: 'page',
    write: false,
  }).outputFiles.map((file) => file.text);
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}'`,
    "style-src 'unsafe-inline'",
    'img-src data: https://*.meteo.lt',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const html =
    '<!doctype html><html><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${policy}">` +
    '<meta name="viewport" content="width=device-width,initial-scale=1">' +
    `<title>Giedra</title><style>${style}</style></head>` +
    `<body><div id="map"></div><script>${script}</script></body></html>`;

  const target = path.join(root, 'src/assets/mapPage.js');
  const source = `export default ${JSON.stringify(html)};\n`;
  // An untouched file keeps the bundlers' caches valid.
  if (!fs.existsSync(target) || fs.readFileSync(target, 'utf8') !== source) {
    fs.writeFileSync(target, source);
  }
};
