// The one zone the app needs, in place of moment-timezone's 700 kB of them.
import moment from 'moment-timezone';
import packing from 'moment-timezone/moment-timezone-utils.js';
import { writeJson } from './files.mjs';

const zone = moment.tz.zone('Europe/Vilnius');
writeJson('src/assets/data/vilniusZone.json', {
  packed: packing.tz.pack(packing.tz.filterYears(zone, 2003, 2099)),
});
