import names from '@assets/data/lithuanianNames.json';

/** Towns abroad as Lithuanian writes them, by place code. Model-translated. */
export const LITHUANIAN_NAMES = new Map(Object.entries(names));
