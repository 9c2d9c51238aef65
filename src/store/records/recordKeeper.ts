// Keeps the user's records on disk, and never writes over one it has not read.
import {
  createAction,
  type Middleware,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { RECORD_PATIENCE } from '@config/limits';
import type { ReportFailure } from '@domain/failure';
import type { KeyValueStorage } from '@platform/types';
import { within } from '@utils/async';
import { rootReducer, type AppStore, type RootState } from '../state';
import { decodeRecord, encodeRecord } from './recordFormat';
import { RECORDS, type RecordName } from './records';
import { createRecordWriter } from './recordWriter';
import { recordsChecked, type StorageProblem } from './storageSlice';

const recordRestored = createAction<Partial<RootState>>('records/restored');

export const reducerWithRecords: Reducer<RootState> = (state, action) =>
  state && recordRestored.match(action)
    ? { ...state, ...action.payload }
    : rootReducer(state, action);

interface Ledger {
  name: RecordName;
  /** The state that the disk is known to hold; unset until it has been read. */
  onDisk?: unknown;
  /** Changes made before that, to be replayed over what the disk holds. */
  unreplayed: UnknownAction[];
  problem?: StorageProblem;
  damage?: 'found' | 'accepted';
}

// The failure log is not worth a notice or a cache, and must not report itself.
const isUsers = ({ name }: Ledger) => name !== 'failures';

export const createRecordKeeper = (
  storage: KeyValueStorage,
  namespace: string,
  freeSpace: () => Promise<void>,
  report: ReportFailure
) => {
  const lock = new Mutex();
  const blank = rootReducer(undefined, { type: 'records/blank' });
  const ledgers = (Object.keys(RECORDS) as RecordName[]).map(
    (name): Ledger => ({ name, unreplayed: [] })
  );
  const keyOf = ({ name }: Ledger) => `${namespace}:user:${name}`;
  const insist = createRecordWriter(storage, freeSpace);
  const write = async (
    store: AppStore,
    ledger: Ledger,
    text: string,
    key = keyOf(ledger)
  ) => {
    const writing = isUsers(ledger)
      ? insist(key, text)
      : storage.setItem(key, text);
    const written = writing.then(() => true);
    if (await within(written, RECORD_PATIENCE, false)) return;
    const { onDisk } = ledger;
    const repeatLaterWrite = () => {
      if (ledger.onDisk === onDisk) return;
      ledger.onDisk = null;
      return sync(store);
    };
    // Should it end after all, it may have undone a later write.
    void writing.then(repeatLaterWrite, repeatLaterWrite);
    throw new Error('The write did not end');
  };

  const read = async (store: AppStore, ledger: Ledger) => {
    const { name } = ledger;
    const text = await within(
      storage.getItem(keyOf(ledger)),
      RECORD_PATIENCE,
      undefined
    );
    if (text === undefined) throw new Error('The read did not end');
    const { fields, condition } = decodeRecord(text, RECORDS[name]);
    const isDamaged = condition === 'damaged';
    if (isDamaged && !ledger.damage)
      report(`read ${name}`, 'The record is damaged');
    ledger.damage = isDamaged ? (ledger.damage ?? 'found') : undefined;
    // Damage is believed only when read again before a write, and a copy is kept.
    const isReplaced =
      isDamaged &&
      (ledger.unreplayed.length > 0 || ledger.damage === 'accepted');
    if (isReplaced)
      await write(store, ledger, text ?? '', `${keyOf(ledger)}:damaged`);

    const stored = { ...blank, [name]: { ...blank[name], ...fields } };
    const replayed = ledger.unreplayed.reduce<RootState>(rootReducer, stored);
    if (condition === 'whole' || isReplaced) {
      ledger.onDisk = isReplaced ? null : stored[name];
      ledger.unreplayed = [];
    }
    ledger.problem = condition === 'newer' ? 'newer' : undefined;
    store.dispatch(recordRestored({ [name]: replayed[name] }));
  };

  const save = async (store: AppStore, ledger: Ledger) => {
    const state = store.getState()[ledger.name];
    if (ledger.onDisk === state) return;
    await write(store, ledger, encodeRecord(state, RECORDS[ledger.name]));
    Object.assign(ledger, { onDisk: state, problem: undefined });
  };

  const reconcile = async (store: AppStore, ledger: Ledger) => {
    const failing =
      (task: string, problem: StorageProblem) => (error: unknown) => {
        // Only at first: a report changes a record, and so leads here again.
        const isNews = ledger.problem !== problem && isUsers(ledger);
        ledger.problem = problem;
        if (isNews) report(`${task} ${ledger.name}`, error);
      };
    if (ledger.onDisk === undefined && ledger.problem !== 'newer')
      await read(store, ledger).catch(failing('read', 'unreadable'));
    if (ledger.onDisk !== undefined)
      await save(store, ledger).catch(failing('save', 'unsaved'));
  };

  const isDamaged = (name: RecordName) =>
    ledgers.some((ledger) => ledger.name === name && ledger.damage === 'found');

  const sync = (store: AppStore): Promise<void> =>
    lock.runExclusive(async () => {
      await Promise.all(ledgers.map((ledger) => reconcile(store, ledger)));
      const troubled = ledgers.find((each) => each.problem && isUsers(each));
      store.dispatch(
        recordsChecked({
          problem: troubled?.problem ?? null,
          damagedPlaces: isDamaged('places'),
          damagedSettings: isDamaged('settings'),
        })
      );
    });

  const acceptDamage = () => {
    for (const ledger of ledgers) ledger.damage &&= 'accepted';
  };

  const middleware: Middleware<object, RootState> =
    (store) => (next) => (action) => {
      const before = store.getState();
      const result = next(action);
      const changed = recordRestored.match(action)
        ? []
        : ledgers.filter(({ name }) => store.getState()[name] !== before[name]);
      for (const ledger of changed) {
        if (ledger.onDisk === undefined)
          ledger.unreplayed.push(action as UnknownAction);
      }
      if (changed.length > 0) void sync(store);
      return result;
    };

  return { middleware, sync, acceptDamage };
};
