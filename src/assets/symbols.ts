import symbols from './data/symbols.json';

export type SymbolName = keyof typeof symbols;
export type SymbolColours = Record<'cloud' | 'sun' | 'water', string>;

interface Shape {
  d: string;
  role: keyof SymbolColours;
  /** Line width; 0 for a filled shape. */
  stroke: number;
  clip?: string;
  transform?: string;
}

export const SYMBOL_NAMES = Object.keys(symbols) as SymbolName[];
export const SYMBOL_VIEW_BOX = '4 6 56 56';

/** A symbol's paths with the attributes that paint them. */
export const symbolPaths = (name: SymbolName, colours: SymbolColours) =>
  (symbols[name] as Shape[]).map(({ role, stroke, ...geometry }) => ({
    ...geometry,
    fill: stroke ? 'none' : colours[role],
    stroke: stroke ? colours[role] : 'none',
    strokeWidth: stroke,
  }));
