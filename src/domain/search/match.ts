import type { Entry } from './searchIndex';

export const NONE = 0;
export const START = 1;
export const WHOLE = 2;
export type Fit = typeof NONE | typeof START | typeof WHOLE;

/** One typed word, and how well it stands for a word of a name. */
export interface Term {
  text: string;
  fit: (word: string) => Fit;
}

export const exactTerm = (text: string): Term => ({
  text,
  fit: (word) => {
    if (!word.startsWith(text)) return NONE;
    return word.length === text.length ? WHOLE : START;
  },
});

export interface Match {
  /** Every word of the name was typed in full. */
  whole: boolean;
  /** The name's first word is among those matched. */
  leading: boolean;
  /** Some term matched only the municipality. */
  narrowed: boolean;
}

/** Gives each term, longest first, a word of the name or else of the region. */
export const matchTerms = (entry: Entry, terms: Term[]): Match | null => {
  const fits: Fit[] = entry.words.map(() => NONE);
  let narrowed = false;
  let namedLetters = 0;
  for (const term of terms) {
    let best: Fit = NONE;
    let bestIndex = -1;
    entry.words.forEach((word, index) => {
      const fit = fits[index] === NONE ? term.fit(word) : NONE;
      if (fit > best) [best, bestIndex] = [fit, index];
    });
    if (bestIndex >= 0) {
      fits[bestIndex] = best;
      namedLetters += term.text.length;
    } else if (entry.region.some((word) => term.fit(word) !== NONE)) {
      narrowed = true;
    } else {
      return null;
    }
  }
  // The "r" of "Kauno r." alone names no place.
  if (namedLetters < 2) return null;
  return {
    whole: fits.every((fit) => fit === WHOLE),
    leading: fits[0] !== NONE,
    narrowed,
  };
};

/** Matches the query and the name with their spaces taken out. */
export const matchJoined = (entry: Entry, joined: Term): Match | null => {
  const fit = joined.fit(entry.joined);
  return fit === NONE
    ? null
    : { whole: fit === WHOLE, leading: true, narrowed: false };
};
