// The feed's full list is unknown, so anything else shows under its headline.
const PHENOMENA = {
  wind: ['wind', 'strong-wind', 'gale'],
  squall: ['squall'],
  thunderstorm: ['thunderstorm', 'thunderstorms', 'thunder'],
  rain: ['rain', 'heavy-rain', 'rainfall'],
  hail: ['hail'],
  snow: ['snow', 'snowfall', 'heavy-snow'],
  snowstorm: ['snowstorm', 'blizzard'],
  freezingRain: ['freezing-rain', 'glaze'],
  fog: ['fog'],
  heat: ['heat', 'high-temperature'],
  cold: ['cold', 'low-temperature'],
  frost: ['frost', 'ground-frost'],
  fire: ['fire', 'forest-fire'],
  flood: ['flood', 'flooding'],
};

export type Phenomenon = keyof typeof PHENOMENA;

export const knownPhenomenon = (name: string) =>
  (Object.keys(PHENOMENA) as Phenomenon[]).find((phenomenon) =>
    PHENOMENA[phenomenon].includes(name)
  ) ?? null;

/** Drops the feed's level prefix, so one storm keeps its name as it changes. */
export const bareName = (phenomenon: string) =>
  phenomenon
    .trim()
    .toLowerCase()
    .replace(/^(dangerous|severe|extreme)-/, '');
