// Turns Meteocons' animated line icons into still paths with colour roles.
import { parseSync } from 'svgson';
import { FALLS } from './falls.mjs';
import { readPackage, writeJson } from './files.mjs';

const roles = {
  '#e5e7eb': 'cloud',
  '#d1d5db': 'cloud',
  '#9ca3af': 'cloud',
  '#f59e0b': 'sun',
  '#72b9d5': 'sun',
  '#2885c7': 'water',
  '#72b8d4': 'water',
};

// An icon's name, or an icon with what falls from it.
const sources = {
  clearDay: 'clear-day',
  clearNight: 'clear-night',
  fewCloudsDay: 'partly-cloudy-day',
  fewCloudsNight: 'partly-cloudy-night',
  manyCloudsDay: 'overcast-day',
  manyCloudsNight: 'overcast-night',
  overcast: 'cloudy',
  fog: 'fog',
  ...Object.fromEntries(
    Object.entries(FALLS).map(([name, fall]) => [
      name,
      { icon: 'cloudy', fall },
    ])
  ),
  showersDay: { icon: 'partly-cloudy-day', fall: FALLS.rain },
  showersNight: { icon: 'partly-cloudy-night', fall: FALLS.rain },
  snowShowersDay: { icon: 'partly-cloudy-day', fall: FALLS.snow },
  snowShowersNight: { icon: 'partly-cloudy-night', fall: FALLS.snow },
  thunder: 'thunderstorms',
  thunderRain: 'thunderstorms-rain',
  wind: 'wind',
};

export const circle = ({ cx, cy, r, rx = r, ry = r }) =>
  `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

const descendants = (node) => [node, ...node.children.flatMap(descendants)];

const shapesOf = (node, clips, inheritedClip) => {
  const { attributes: attrs, name, children } = node;
  if (name === 'defs') return [];
  const clip = clips[attrs['clip-path']] ?? inheritedClip;
  if (name !== 'path' && name !== 'circle') {
    return children.flatMap((child) => shapesOf(child, clips, clip));
  }
  const role = roles[attrs.stroke ?? attrs.fill];
  if (!role) throw new Error(`No role for ${JSON.stringify(attrs)}`);
  // Drops are thickened to stay visible at list size.
  const width =
    Number(attrs['stroke-width'] ?? 1) * (role === 'water' ? 1.4 : 1);
  return [
    {
      d: name === 'circle' ? circle(attrs) : attrs.d,
      role,
      stroke: attrs.stroke ? width : 0,
      clip,
    },
  ];
};

const read = (source) => {
  const { icon = source, fall } = source;
  const svg = parseSync(
    readPackage(`@bybas/weather-icons/production/line/all/${icon}.svg`)
  );
  const clips = Object.fromEntries(
    descendants(svg)
      .filter(({ name }) => name === 'clipPath')
      .map(({ attributes, children }) => [
        `url(#${attributes.id})`,
        children[0].attributes.d,
      ])
  );
  const shapes = shapesOf(svg, clips);
  if (!fall) return shapes;
  return [
    ...shapes.map((shape) => ({ ...shape, transform: 'translate(0 -6)' })),
    ...fall,
  ];
};

export const symbols = Object.entries(sources).map(([name, source]) => [
  name,
  read(source),
]);

writeJson('src/assets/data/symbols.json', Object.fromEntries(symbols));
