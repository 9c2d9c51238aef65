import { ICONS, symbolLayers } from '@assets/glyphs';
import { SYMBOL_NAMES, symbolPaths } from '@assets/symbols';

const ROLES = { cloud: 'cloud', sun: 'sun', water: 'water' };

test.each(SYMBOL_NAMES)('%s has the widget’s colours in the font', (name) => {
  const colours = symbolPaths(name, ROLES).map(({ fill, stroke }) =>
    fill === 'none' ? stroke : fill
  );
  expect(symbolLayers(name).map(([role]) => role)).toEqual([
    ...new Set(colours),
  ]);
});

test('each picture has a character of its own', () => {
  const characters = [
    ...Object.values(ICONS),
    ...SYMBOL_NAMES.flatMap(symbolLayers).map(([, character]) => character),
  ];
  expect(new Set(characters).size).toBe(characters.length);
});
