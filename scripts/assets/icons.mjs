// The interface's icons, as Lucide's line paths on a grid of 24.
import { parseSync } from 'svgson';
import { readPackage } from './files.mjs';
import { circle } from './symbols.mjs';

const sources = {
  back: 'arrow-left',
  bell: 'bell',
  cake: 'cake',
  calendar: 'calendar-days',
  check: 'check',
  clear: 'circle-check',
  close: 'x',
  cold: 'thermometer-snowflake',
  delete: 'trash',
  down: 'arrow-down',
  edit: 'pencil',
  expand: 'chevron-down',
  fire: 'flame',
  fog: 'cloud-fog',
  hail: 'cloud-hail',
  heat: 'thermometer-sun',
  history: 'rotate-ccw-clock',
  info: 'info',
  locate: 'locate-fixed',
  map: 'map',
  menu: 'menu',
  next: 'chevron-right',
  offline: 'wifi-off',
  pause: 'pause',
  pin: 'map-pin',
  play: 'play',
  previous: 'chevron-left',
  rain: 'cloud-rain',
  refresh: 'refresh-cw',
  saved: 'star',
  search: 'search',
  settings: 'settings',
  snow: 'cloud-snow',
  snowflake: 'snowflake',
  sparkles: 'sparkles',
  sunrise: 'sunrise',
  sunset: 'sunset',
  thunder: 'cloud-lightning',
  up: 'arrow-up',
  warning: 'triangle-alert',
  water: 'waves-horizontal',
  weather: 'cloud-sun',
  wind: 'wind',
};

const roundedRect = ({ x = 0, y = 0, width, height, ry = 0, rx: r = ry }) => {
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  return (
    `M${Number(x) + Number(r)} ${y}h${width - 2 * r}${corner(r, r)}` +
    `v${height - 2 * r}${corner(-r, r)}h${2 * r - width}${corner(-r, -r)}` +
    `v${2 * r - height}${corner(r, -r)}z`
  );
};

const PATH_OF = {
  path: ({ d }) => d,
  circle,
  ellipse: circle,
  rect: roundedRect,
  polyline: ({ points }) => `M${points}`,
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
};

export const icons = Object.entries(sources).map(([name, source]) => [
  name,
  parseSync(readPackage(`lucide-static/icons/${source}.svg`)).children.map(
    (shape) => ({ d: PATH_OF[shape.name](shape.attributes), stroke: 2 })
  ),
]);
