// What falls from a symbol's cloud. Meteocons' own drops and flakes are all dots
// at the strip's size, so these are larger, and snow has the cloud's colour.
const line = (d, stroke, role = 'water') => ({ d, role, stroke });

const drop = (x, length) =>
  line(`M${x + length / 6} 45l${-length / 3} ${length}`, 4);

const flake = (x, y = 52) =>
  line(
    `M${x} ${y - 7.5}v15M${x - 6.5} ${y - 3.75}l13 7.5M${x - 6.5} ${y + 3.75}l13 -7.5`,
    2.4,
    'cloud'
  );

const stone = (x, y) => line(`M${x} ${y}h0.1`, 8);

export const FALLS = {
  drizzle: [drop(26, 9), drop(38, 9)],
  rain: [drop(22, 12), drop(32, 12), drop(42, 12)],
  heavyRain: [18, 25, 32, 39, 46].map((x) => drop(x, 15)),
  sleet: [drop(22, 12), flake(38)],
  snow: [flake(23), flake(41)],
  heavySnow: [flake(15, 51), flake(32, 53), flake(49, 51)],
  hail: [stone(21, 48), stone(32, 55), stone(43, 48)],
  // Icicles.
  freezingRain: [line('M14 43h36l-6 13l-5 -9l-7 15l-7 -15l-5 9z', 0)],
};
