export const isPresent = <T>(value: T | null | undefined): value is T =>
  value !== null && value !== undefined;

export const unique = <T>(items: readonly T[]) => [...new Set(items)];

export const range = (count: number) =>
  Array.from({ length: count }, (_, index) => index);

export const sortBy = <T>(items: readonly T[], rank: (item: T) => number) =>
  items
    .map((item, index) => ({ item, index, key: rank(item) }))
    // The index keeps equal items in order: Hermes' sort need not be stable.
    .sort((a, b) => a.key - b.key || a.index - b.index)
    .map(({ item }) => item);

export const groupBy = <T, K>(items: readonly T[], keyOf: (item: T) => K) => {
  const groups = new Map<K, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** Remembers the result for as long as its argument lives. */
export const memoizeWeakly = <K extends object, V>(compute: (key: K) => V) => {
  const results = new WeakMap<K, V>();
  return (key: K) => {
    const result = results.get(key) ?? compute(key);
    results.set(key, result);
    return result;
  };
};

export const lastPerKey = <T>(
  rows: T[],
  keyOf: (row: T) => string | number
) => [...new Map(rows.map((row) => [keyOf(row), row])).values()];
