import './maps.mjs';
import './symbols.mjs';
import './typeface.mjs';
import './timeZone.mjs';
import './appIcon.mjs';
