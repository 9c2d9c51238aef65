// Every stored record, by its slice's name. To change a schema, add a migration.
import * as v from 'valibot';
import { LEVELS, period } from '@domain/model';
import { severityOf } from '@domain/warnings/timeline';
import { Failures } from '../failures/failuresSlice';
import { LastLocation } from '../location/myLocationSlice';
import { SeenStorms } from '../notifications/seenStormsSlice';
import { History } from '../places/historySlice';
import { Places } from '../places/placesSlice';
import { Settings } from '../settings/settingsSlice';
import type { Fields, RecordFormat } from './recordFormat';

const StormV1 = v.object({
  phenomenon: v.string(),
  level: v.picklist(LEVELS),
  municipalities: v.array(v.string()),
  ...period,
});

const stormToPlace = (storm: unknown) => {
  if (!v.is(StormV1, storm)) return storm;
  const { municipalities, ...spell } = storm;
  const levels = LEVELS.slice(0, severityOf(spell.level) + 1);
  return {
    code: null,
    municipalities,
    spells: levels.map((level) => ({ ...spell, level })),
  };
};

const tellByPlace = ({ storms }: Fields) => ({
  places: Array.isArray(storms) ? storms.map(stormToPlace) : storms,
  sent: 0,
});

const addNotifyOffer = (state: Fields) => ({
  ...state,
  notifyOffered: state.notifyWarnings === true,
});

export const RECORDS = {
  places: { schema: Places, migrations: [] },
  history: { schema: History, migrations: [] },
  settings: { schema: Settings, migrations: [addNotifyOffer] },
  myLocation: { schema: LastLocation, migrations: [] },
  seenStorms: { schema: SeenStorms, migrations: [tellByPlace] },
  failures: { schema: Failures, migrations: [] },
} satisfies Record<string, RecordFormat>;

export type RecordName = keyof typeof RECORDS;
