import type { Thunk } from '../state';

/** Reads what is unread and writes what has changed. */
export const syncRecords =
  (): Thunk =>
  (dispatch, getState, { records }) =>
    records.sync({ dispatch, getState });

/** What is left of a damaged record becomes the record. */
export const acceptDamage =
  (): Thunk =>
  (dispatch, _getState, { records }) => {
    records.acceptDamage();
    return dispatch(syncRecords());
  };
