import {
  GROUNDS as INKS_ON,
  LEVEL_BANDS,
  OLD_SKY,
  PALETTES,
  SKIES,
} from '@assets/theme';

/** Relative luminance as WCAG defines it. */
const luminance = (hex) => {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...colours) => {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

const tooFaint = (ink, grounds) =>
  grounds
    .filter((ground) => !(contrast(ink, ground) >= 4.5))
    .map(
      (ground) => `${ink} on ${ground}: ${contrast(ink, ground).toFixed(2)}`
    );

const INKS = [
  'old',
  'title',
  'text',
  'secondary',
  'accent',
  'idleTab',
  'alert',
];
const GROUNDS = ['page', 'tinted', 'bar', 'card', 'band', 'input', 'selected'];

describe.each(Object.entries(PALETTES))('the %s palette', (_, { colours }) => {
  test.each([...INKS, 'water'])('has readable %s', (ink) => {
    const grounds = GROUNDS.map((name) => colours[name]);
    expect(tooFaint(colours[ink], grounds)).toEqual([]);
  });

  test('has readable old values on the page', () => {
    expect(tooFaint(colours.old, [colours.page])).toEqual([]);
  });

  test('has readable text on filled buttons', () => {
    expect(tooFaint(colours.onTitle, [colours.title, colours.accent])).toEqual(
      []
    );
  });
});

test.each(Object.entries(SKIES))('text is readable on a %s sky', (_, sky) => {
  expect(tooFaint(INKS_ON.sky.text, [...sky.day, ...sky.night])).toEqual([]);
});

test('an old observation is readable on its sky', () => {
  expect(tooFaint(INKS_ON.oldSky.text, OLD_SKY)).toEqual([]);
});

test.each(Object.keys(LEVEL_BANDS))('text is readable on %s', (level) => {
  const { colours } = PALETTES.light;
  const ink = level === 'red' ? colours.onRed : colours.onBright;
  expect(tooFaint(ink, [colours[level]])).toEqual([]);
  expect(tooFaint(INKS_ON.level.text, LEVEL_BANDS[level])).toEqual([]);
});
