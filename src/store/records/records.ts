// Every stored record, by its slice's name. To change a schema, add a migration.
import * as v from 'valibot';
import { LoggedFailure, withFailure } from '@domain/failure';
import { Failures } from '../failures/failuresSlice';
import { LastLocation } from '../location/myLocationSlice';
import { SeenStorms } from '../notifications/seenStormsSlice';
import { History } from '../places/historySlice';
import { Places } from '../places/placesSlice';
import { Settings } from '../settings/settingsSlice';
import type { Fields, RecordFormat } from './recordFormat';
import { tellByMunicipality, tellByPlace } from './stormMigrations';

const addNotifyOffer = (state: Fields) => ({
  ...state,
  notifyOffered: state.notifyWarnings === true,
});

const blankPlaces = ({ log, ...state }: Fields) => ({
  ...state,
  log: [log]
    .flat()
    .filter((each) => v.is(LoggedFailure, each))
    .reduceRight(withFailure, []),
});

export const RECORDS = {
  places: { schema: Places, migrations: [] },
  history: { schema: History, migrations: [] },
  settings: { schema: Settings, migrations: [addNotifyOffer] },
  myLocation: { schema: LastLocation, migrations: [] },
  seenStorms: {
    schema: SeenStorms,
    migrations: [tellByPlace, tellByMunicipality],
  },
  failures: { schema: Failures, migrations: [blankPlaces] },
} satisfies Record<string, RecordFormat>;

export type RecordName = keyof typeof RECORDS;
