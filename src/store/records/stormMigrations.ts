// The record of notified storms in earlier formats. A row that does not fit is
// passed on as it is, so that the record reads as damaged.
import * as v from 'valibot';
import { HOUR } from '@config/durations';
import { OPEN_WARNING_SPAN } from '@config/limits';
import { LEVELS, period } from '@domain/model';
import { MY_LOCATION_CODE } from '@domain/places/userPlace';
import { severityOf } from '@domain/warnings/timeline';
import type { Fields } from './recordFormat';

const spell = { phenomenon: v.string(), level: v.picklist(LEVELS), ...period };
const StormV1 = v.object({ ...spell, municipalities: v.array(v.string()) });
const PlaceV2 = v.object({
  code: v.nullable(v.string()),
  municipalities: v.array(v.string()),
  spells: v.array(v.object({ ...spell, goneAt: v.optional(v.number()) })),
});

const stormToPlace = (storm: unknown) => {
  if (!v.is(StormV1, storm)) return storm;
  const { municipalities, ...hours } = storm;
  const levels = LEVELS.slice(0, severityOf(storm.level) + 1);
  const spells = levels.map((level) => ({ ...hours, level }));
  return { code: null, municipalities, spells };
};

export const tellByPlace = ({ storms }: Fields) => ({
  places: Array.isArray(storms) ? storms.map(stormToPlace) : storms,
});

const placeToStretches = (place: unknown) => {
  if (!v.is(PlaceV2, place)) return [place];
  return place.spells.flatMap((told) => {
    // What "My location" has left behind is filed under where it is now.
    if (told.goneAt && place.code === MY_LOCATION_CODE) return [];
    // LHMT ends its warnings on the hour. Any other end was the app's stand-in.
    const lastListed = told.endsAt - OPEN_WARNING_SPAN;
    const noEnd = told.endsAt % HOUR > 0 && lastListed >= told.startsAt;
    return place.municipalities.map((municipality) => ({
      ...told,
      municipality,
      endsAt: noEnd ? lastListed : told.endsAt,
      noStart: false,
      noEnd,
      begun: told.startsAt <= Date.now(),
    }));
  });
};

export const tellByMunicipality = ({ places }: Fields) => ({
  told: Array.isArray(places) ? places.flatMap(placeToStretches) : places,
  // Earlier than any notification, but one may be in the tray.
  postedAt: 1,
});
