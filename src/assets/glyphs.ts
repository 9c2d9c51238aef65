// The characters of the app's own font, which scripts/assets/glyphs.mjs makes.
import glyphs from './data/glyphs.json';
import type { SymbolColours, SymbolName } from './symbols';

export const ICONS = glyphs.icons;
export type IconName = keyof typeof ICONS;

/** A character for each of a symbol's colours, the lowest first. */
export const symbolLayers = (name: SymbolName) =>
  glyphs.symbols[name] as [role: keyof SymbolColours, character: string][];
