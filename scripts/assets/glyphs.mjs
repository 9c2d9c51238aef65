// Outlines the icons and weather symbols into one font: a glyph is drawn as
// cheaply as a letter, where an SVG is a tree of views.
import loadCanvasKit from 'canvaskit-wasm';
import paper from 'paper';
import svg2ttf from 'svg2ttf';
import { readPackage, write, writeJson } from './files.mjs';
import { icons } from './icons.mjs';
import { symbols } from './symbols.mjs';

// Android finds a font by file name and iOS by PostScript name, so they match.
const NAME = 'GiedraGlyphs';
const EM = 1024;
// Each set has its own private characters, so a new icon renumbers no symbol.
const ICON_SET = { x: 0, y: 0, size: 24, nextCharacter: 0xe000 };
const SYMBOL_SET = { x: 4, y: 6, size: 56, nextCharacter: 0xe800 };

const { Matrix, Path, PathBuilder, PathOp, StrokeCap, StrokeJoin } =
  await loadCanvasKit();

/** A font's y axis points up from the baseline, which is the foot of the box. */
const outline = ({ d, stroke, clip, transform = '' }, { x, y, size }) => {
  const scale = EM / size;
  const [dx = 0, dy = 0] = (transform.match(/-?\d+/g) ?? []).map(Number);
  const matrix = Matrix.multiply(
    Matrix.scaled(scale, -scale),
    Matrix.translated(dx - x, dy - y - size)
  );
  const placed = (path) =>
    new PathBuilder(Path.MakeFromSVGString(path)).transform(matrix).detach();
  const shape = stroke
    ? placed(d).makeStroked({
        width: stroke * scale,
        cap: StrokeCap.Round,
        join: StrokeJoin.Round,
      })
    : placed(d);
  return clip ? Path.MakeFromOp(shape, placed(clip), PathOp.Intersect) : shape;
};

paper.setup([EM, EM]);

/** A font tells a hole by its direction, which Skia's own conversion gets wrong. */
const wound = (d) => new paper.CompoundPath(d).reorient(false, false).pathData;

const glyphs = [];

/** Gives the new glyph's character. */
const add = (shapes, set) => {
  const character = String.fromCharCode(set.nextCharacter++);
  const d = shapes
    .map((shape) => outline(shape, set))
    .reduce((a, b) => Path.MakeFromOp(a, b, PathOp.Union), new Path())
    .toSVGString();
  glyphs.push(
    `<glyph glyph-name="g${glyphs.length}" unicode="${character}" d="${wound(d)}"/>`
  );
  return character;
};

/** A glyph has one colour, so a symbol is a layer for each of its own. */
const layersOf = (shapes) =>
  [...new Set(shapes.map(({ role }) => role))].map((role) => [
    role,
    add(
      shapes.filter((shape) => shape.role === role),
      SYMBOL_SET
    ),
  ]);

const byName = (entries, draw) =>
  Object.fromEntries(entries.map(([name, shapes]) => [name, draw(shapes)]));

writeJson('src/assets/data/glyphs.json', {
  icons: byName(icons, (shapes) => add(shapes, ICON_SET)),
  symbols: byName(symbols, layersOf),
});

const font =
  `<svg><defs><font id="${NAME}" horiz-adv-x="${EM}">` +
  `<font-face font-family="${NAME}" units-per-em="${EM}" ascent="${EM}" descent="0"/>` +
  `${glyphs.join('')}</font></defs></svg>`;
write(
  `src/assets/typeface/fonts/${NAME}.ttf`,
  svg2ttf(font, {
    ts: 0,
    description: 'Lucide (ISC), Meteocons (MIT)',
    url: '',
  }).buffer
);
write(
  'src/assets/data/Lucide-LICENSE.txt',
  readPackage('lucide-static/LICENSE')
);
