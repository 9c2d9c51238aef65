// Longest first. "t" and "d" soften before "i": Naumiestis, Naumiesčio.
// prettier-ignore
const ENDINGS: [nominative: string, genitive: string][] = [
  ['ieji', 'ųjų'], ['osios', 'ųjų'], ['asis', 'ojo'], ['oji', 'osios'], ['onys', 'onių'],
  ['dorys', 'dorių'], ['tis', 'čio'], ['tys', 'čio'], ['dis', 'džio'], ['dys', 'džio'],
  ['tės', 'čių'], ['dės', 'džių'], ['jis', 'jo'], ['ai', 'ų'], ['as', 'o'], ['is', 'io'],
  ['ys', 'io'], ['us', 'aus'], ['os', 'ų'], ['ės', 'ių'], ['a', 'os'], ['ė', 'ės'],
];

/** A place's name as it stands after "nuo": Vilnius, nuo Vilniaus. */
export const genitiveOf = (name: string) =>
  name.replace(/[^\s()]+/g, (word) => {
    const [from = '', to = ''] =
      ENDINGS.find(([ending]) => word.endsWith(ending)) ?? [];
    return word.slice(0, word.length - from.length) + to;
  });
