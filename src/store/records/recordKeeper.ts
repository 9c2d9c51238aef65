// Keeps the user's records on disk, and never writes over one it has not read.
import {
  createAction,
  type Middleware,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '@platform/types';
import { deviceChanged, type StorageProblem } from '../device/deviceSlice';
import { LastLocation } from '../location/myLocationSlice';
import { SeenStorms } from '../notifications/seenStormsSlice';
import { History } from '../places/historySlice';
import { Places } from '../places/placesSlice';
import { Settings } from '../settings/settingsSlice';
import { rootReducer, type AppStore, type RootState } from '../state';
import { decodeRecord, encodeRecord } from './recordFormat';

const SCHEMAS = {
  places: Places,
  history: History,
  settings: Settings,
  myLocation: LastLocation,
  seenStorms: SeenStorms,
};
type Name = keyof typeof SCHEMAS;
const NAMES = Object.keys(SCHEMAS) as Name[];

const recordRestored = createAction<Partial<RootState>>('records/restored');

export const reducerWithRecords: Reducer<RootState> = (state, action) =>
  state && recordRestored.match(action)
    ? { ...state, ...action.payload }
    : rootReducer(state, action);

interface Ledger {
  /** The state that the disk is known to hold; unset until it has been read. */
  onDisk?: unknown;
  /** Changes made before that, to be replayed over what the disk holds. */
  unreplayed: UnknownAction[];
  problem?: StorageProblem;
}

export const createRecordKeeper = (
  storage: KeyValueStorage,
  namespace: string,
  freeSpace: () => Promise<void>
) => {
  const lock = new Mutex();
  const blank = rootReducer(undefined, { type: 'records/blank' });
  const ledgers = new Map<Name, Ledger>(
    NAMES.map((name) => [name, { unreplayed: [] }])
  );
  const keyOf = (name: Name) => `${namespace}:user:${name}`;

  const write = async (key: string, text: string) => {
    const save = () => storage.setItem(key, text);
    // On a full disk, weather that can be fetched again makes way.
    await save().catch(() => freeSpace().then(save));
  };

  const read = async (store: AppStore, name: Name, ledger: Ledger) => {
    const text = await storage.getItem(keyOf(name));
    const { fields, condition } = decodeRecord(text, SCHEMAS[name].entries);
    // Damage is believed only when read again before a write, and a copy is kept.
    const settled =
      condition === 'whole' ||
      (condition === 'damaged' && ledger.unreplayed.length > 0);
    if (condition === 'damaged' && settled) {
      await write(`${keyOf(name)}:damaged`, text ?? '');
    }
    const stored = { ...blank, [name]: { ...blank[name], ...fields } };
    const replayed = ledger.unreplayed.reduce<RootState>(rootReducer, stored);
    if (settled) {
      ledger.onDisk = condition === 'whole' ? stored[name] : null;
      ledger.unreplayed = [];
    }
    store.dispatch(recordRestored({ [name]: replayed[name] }));
    return condition === 'newer' ? 'newer' : undefined;
  };

  const reconcile = async (store: AppStore, name: Name, ledger: Ledger) => {
    if (ledger.problem === 'newer') return;
    if (ledger.onDisk === undefined) {
      ledger.problem = await read(store, name, ledger).catch(
        () => 'unreadable' as const
      );
    }
    const state = store.getState()[name];
    if (ledger.onDisk === undefined || ledger.onDisk === state) return;
    try {
      await write(keyOf(name), encodeRecord(state));
      Object.assign(ledger, { onDisk: state, problem: undefined });
    } catch {
      ledger.problem = 'unsaved';
    }
  };

  /** Reads what is unread and writes what has changed. */
  const sync = (store: AppStore) =>
    lock.runExclusive(async () => {
      await Promise.all(
        [...ledgers].map(([name, ledger]) => reconcile(store, name, ledger))
      );
      const problem = [...ledgers.values()].find(
        (ledger) => ledger.problem
      )?.problem;
      store.dispatch(deviceChanged({ storageProblem: problem ?? null }));
    });

  const middleware: Middleware<object, RootState> =
    (store) => (next) => (action) => {
      const before = store.getState();
      const result = next(action);
      const changed = recordRestored.match(action)
        ? []
        : [...ledgers].filter(
            ([name]) => store.getState()[name] !== before[name]
          );
      for (const [, ledger] of changed) {
        if (ledger.onDisk === undefined)
          ledger.unreplayed.push(action as UnknownAction);
      }
      if (changed.length > 0) void sync(store);
      return result;
    };

  return { middleware, sync };
};
