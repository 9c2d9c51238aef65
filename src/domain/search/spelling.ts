/** English and Polish letters as Lithuanian writes them, folded. */
export const respell = (word: string) =>
  word.replace(/([scz])h|([sc])z/g, '$1$2').replace(/w/g, 'v');

/** One spelling for the ways a name's sounds are written in other alphabets. */
export const sound = (word: string) =>
  respell(word)
    .replace(/[yj]/g, 'i')
    .replace(/(.)\1+/g, '$1')
    // An "i" that only softens is often left out: Шауляй.
    .replace(/([^aeou])i(?=a[iu]|[ou])/g, '$1')
    // Cyrillic writes "e" as "я" and "ie" as "е": Утяна, Пренай.
    .replace(/i[ae]/g, 'e');
