// By a folded name's ending: those of its other cases, spoken ones included.
// Russian and Polish ones follow two spaces.
const CASES: Record<string, string> = {
  a: 'os ai oje oj on  e i u oi y ie',
  ai: 'u ams us ais uose uos  ae aia aiu aem',
  as: 'o ui a u e an',
  e: 'es ei eje ej en  ach',
  es: 'iu ems emis ese',
  is: 'io iui i iu yje yj y ies',
  os: 'u oms as omis ose',
  us: 'aus ui u umi uje uj un',
  ys: 'io iui i iu yje yj ims iams is ius imis iais yse iuose',
  asis: 'ojo ajam aji uoju ajame',
  ysis: 'iojo iajam iji iuoju iajame',
  ieji: 'uju iuju iesiems uosius aisiais uosiuose iuosiuose',
  oji: 'osios ajai aja ojoje ojoj ojon  oje',
  osios: 'uju osioms asias osiomis osiose',
  i: '  ach',
  o: '  a e ie',
  y: '  ach',
};
const ENDING = new RegExp(`(${Object.keys(CASES).join('|')})$`);

// Russian, Ukrainian and Polish add these to a final consonant: Каунасе.
const ADDED = ['a', 'e', 'i', 'u', 'om', 'ie'];

const MIN_STEM_LENGTH = 3;

export const endingOf = (word: string) =>
  ENDING.exec(word.slice(MIN_STEM_LENGTH))?.[0] ?? '';

/** Consonants that change before an ending: Naumiesčio, Pakruojo, Kłajpedzie. */
const soften = (joint: string) =>
  joint
    .replace(/^t(?=i[aou])/, 'c')
    .replace(/^d(?=i[aou]|ie$)/, 'dz')
    .replace(/^ji(?=[aou])/, 'j')
    .replace(/^gie$/, 'dze');

export const inflections = (word: string) => {
  const ending = endingOf(word);
  const last = word.length - ending.length - 1;
  return [
    ...(CASES[ending]?.match(/\w+/g) ?? []).map(
      (other) => word.slice(0, last) + soften(word.charAt(last) + other)
    ),
    ...(/[^aeiouy]$/.test(word) ? ADDED.map((added) => word + added) : []),
  ];
};
