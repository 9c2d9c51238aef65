// The app's icon, a sun rising over two lines of haze, at every size.
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { write, writeJson } from './files.mjs';

const indigo = '#303193';
const paths = [
  { d: 'M38 58a16 16 0 0 1 32 0z', fill: '#FFBD00' },
  { d: 'M54 30v5M34.2 38.2l3.5 3.5M73.8 38.2l-3.5 3.5', stroke: '#FFBD00' },
  { d: 'M32 65h44M42 74h24', stroke: '#FFFFFF' },
];

const svg = (radius) =>
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="16 16 76 76">' +
  `<rect x="16" y="16" width="76" height="76" rx="${radius}" fill="${indigo}"/>` +
  paths
    .map(
      ({ d, fill = 'none', stroke = 'none' }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="4" stroke-linecap="round"/>`
    )
    .join('') +
  '</svg>\n';

const png = (radius, size) =>
  new Resvg(svg(radius), { fitTo: { mode: 'width', value: size } })
    .render()
    .asPng();

const vector = (viewport, inset, size) =>
  `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
  <group android:translateX="${-inset}" android:translateY="${-inset}">
${paths
  .map(({ d, fill, stroke }) =>
    fill
      ? `    <path android:pathData="${d}" android:fillColor="${fill}"/>`
      : `    <path android:pathData="${d}" android:strokeColor="${stroke}" android:strokeWidth="4" android:strokeLineCap="round"/>`
  )
  .join('\n')}
  </group>
</vector>
`;

const res = 'android/app/src/main/res';
const densities = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
for (const [density, size] of Object.entries(densities)) {
  write(`${res}/mipmap-${density}/ic_launcher.png`, png(14, size));
  write(`${res}/mipmap-${density}/ic_launcher_round.png`, png(38, size));
}
write(`${res}/drawable/ic_launcher_foreground.xml`, vector(108, 0, 108));
write(`${res}/drawable/ic_notification.xml`, vector(56, 26, 24));

// The App Store refuses an icon with an alpha channel, so it is written as RGB.
const iconSet = 'ios/Giedra/Images.xcassets/AppIcon.appiconset';
write(
  `${iconSet}/icon.png`,
  PNG.sync.write(PNG.sync.read(png(0, 1024)), { colorType: 2 })
);
writeJson(`${iconSet}/Contents.json`, {
  images: [
    {
      filename: 'icon.png',
      idiom: 'universal',
      platform: 'ios',
      size: '1024x1024',
    },
  ],
  info: { author: 'xcode', version: 1 },
});
write('web/icon.svg', svg(14));
