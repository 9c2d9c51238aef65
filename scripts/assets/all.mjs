import './maps.mjs';
import './glyphs.mjs';
import './typeface.mjs';
import './timeZone.mjs';
import './appIcon.mjs';
