import fs from 'node:fs';
import path from 'node:path';
import { SYMBOL_NAMES } from '@assets/symbols';
import { PALETTES } from '@assets/theme';
import { WidgetSnapshot } from '@domain/widgetSnapshot';
import en from '../../i18n/en.json';
import lt from '../../i18n/lt.json';

const read = (file) =>
  fs.readFileSync(path.join(__dirname, '../../ios/GiedraWidget', file), 'utf8');
const pairs = (text, pattern) =>
  Object.fromEntries(
    [...text.matchAll(pattern)].map(([, key, value]) => [key, value])
  );

// Every number of the snapshot but its version is an instant.
const SWIFT_TYPES = {
  literal: 'Int',
  string: 'String',
  picklist: 'String',
  number: 'Date',
};
const swiftType = ({ type, wrapped }) =>
  type === 'nullable' ? `${swiftType(wrapped)}?` : SWIFT_TYPES[type];

describe('the iOS widget', () => {
  const reader = read('Snapshot.swift');

  test('reads the fields that the app writes, with their types', () => {
    const [fields] = reader.match(/struct Snapshot: Decodable \{[^}]*/);
    const written = Object.entries(WidgetSnapshot.entries).map(
      ([name, schema]) => [name, swiftType(schema)]
    );
    expect(pairs(fields, /let (\w+): (\S+)/g)).toEqual(
      Object.fromEntries(written)
    );
  });

  test('reads the same version, and instants as epoch milliseconds', () => {
    expect(reader).toContain(
      `knownVersion = ${WidgetSnapshot.entries.version.literal}\n`
    );
    expect(reader).toContain('dateDecodingStrategy = .millisecondsSince1970');
  });

  test('has a picture for every symbol', () => {
    const pictures = pairs(read('Symbols.swift'), /"(\w+)": "([\w.]+)"/g);
    expect(Object.keys(pictures).sort()).toEqual([...SYMBOL_NAMES].sort());
  });

  test.each(['title', 'old'])("has the theme's %s colour", (name) => {
    const [dark, light] = [PALETTES.dark, PALETTES.light].map(({ colours }) =>
      colours[name].replace('#', '0x')
    );
    expect(read('WeatherView.swift')).toContain(`.dark ? ${dark} : ${light}`);
  });

  test.each(Object.entries({ en, lt }))(
    'words "open the app" in %s as the app does',
    (language, texts) => {
      const strings = read(`${language}.lproj/Localizable.strings`);
      expect(pairs(strings, /"(\w+)" = "(.*)";/g)).toEqual({
        name: expect.any(String),
        description: expect.any(String),
        openApp: texts.widget.openApp,
      });
    }
  );
});
