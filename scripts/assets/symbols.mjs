// Turns Meteocons' animated line icons into still paths with colour roles.
import { parseSync } from 'svgson';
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

// `heavy` repeats the drops or flakes in a second row. `light` leaves out the
// middle drop: Meteocons' own drizzle is dots, which read as snow.
const sources = {
  clearDay: 'clear-day',
  clearNight: 'clear-night',
  fewCloudsDay: 'partly-cloudy-day',
  fewCloudsNight: 'partly-cloudy-night',
  manyCloudsDay: 'overcast-day',
  manyCloudsNight: 'overcast-night',
  overcast: 'cloudy',
  fog: 'fog',
  drizzle: { icon: 'rain', light: true },
  rain: 'rain',
  heavyRain: { icon: 'rain', heavy: true },
  showersDay: 'partly-cloudy-day-rain',
  showersNight: 'partly-cloudy-night-rain',
  thunder: 'thunderstorms',
  thunderRain: 'thunderstorms-rain',
  sleet: 'sleet',
  hail: 'hail',
  snow: 'snow',
  heavySnow: { icon: 'snow', heavy: true },
  snowShowersDay: 'partly-cloudy-day-snow',
  snowShowersNight: 'partly-cloudy-night-snow',
  wind: 'wind',
};

export const circle = ({ cx, cy, r }) =>
  `M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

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
  const { icon = source, heavy, light } = source;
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
  const drops = shapes.filter(({ role }) => role === 'water');
  if (light) return shapes.filter((shape) => shape !== drops[1]);
  const secondRow = (heavy ? drops : []).map((shape) => ({
    ...shape,
    transform: 'translate(-2 8)',
  }));
  return [...shapes, ...secondRow];
};

export const symbols = Object.entries(sources).map(([name, source]) => [
  name,
  read(source),
]);

writeJson('src/assets/data/symbols.json', Object.fromEntries(symbols));
