// Turns the news of all the user's places into storms, one notification each.
import * as v from 'valibot';
import { HOUR } from '@config/durations';
import { groupBy, sortBy } from '@utils/lists';
import { watchCode, type Watch } from './areas';
import type { Alert } from './report';
import { sharedByPlaces, type ListedWarning } from './sections';
import {
  overlap,
  runsOf,
  severityOf,
  timelineOf,
  type Warning,
} from './timeline';
import { compareSpells, heardOf, Spell, spellsOf } from './told';

export const ToldPlace = v.object({
  /** Null where it is known only which municipalities were told. */
  code: v.nullable(v.string()),
  municipalities: v.array(v.string()),
  spells: v.array(Spell),
});
export type ToldPlace = v.InferOutput<typeof ToldPlace>;

export interface Storm {
  worst: Warning;
  /** Worst first, each with the places that have it at those hours. */
  warnings: ListedWarning[];
  /** What the places know once they have been told of it. */
  spells: { code: string; spell: Spell }[];
}

// A storm that crosses the country reaches the next place within this time.
const MAX_PASSAGE = 12 * HOUR;

/** A place that is new to the record knows what its municipality was told. */
const toldTo = (watch: Watch, spells: Spell[], told: ToldPlace[]) => {
  const own = told.find(({ code }) => code === watchCode(watch));
  if (own) return own.spells;
  const nearby = told
    .filter(({ municipalities }) =>
      municipalities.some((code) => watch.municipalities.includes(code))
    )
    .flatMap((each) => each.spells);
  return [...heardOf(spells, nearby), ...nearby];
};

const isIn = (spell: Spell, warning: Warning) =>
  warning.phenomenon === spell.phenomenon &&
  severityOf(warning.level) >= severityOf(spell.level) &&
  overlap(warning, spell);

interface PlaceNews {
  watch: Watch;
  timeline: Warning[];
  news: Spell[];
}

const stormsIn = (places: PlaceNews[]): Storm[] => {
  const visits = places.flatMap(({ watch, timeline, news }) =>
    [...groupBy(news, ({ phenomenon }) => phenomenon)].flatMap(
      ([phenomenon, spells]) =>
        runsOf(spells, 0).map((run) => ({
          ...run,
          phenomenon,
          watch,
          timeline,
        }))
    )
  );
  const storms: (typeof visits)[] = [];
  for (const visit of sortBy(visits, ({ startsAt }) => startsAt)) {
    const passing = storms.find(
      (storm) =>
        storm.every(
          ({ phenomenon, watch }) =>
            phenomenon === visit.phenomenon && watch !== visit.watch
        ) && storm.some(({ endsAt }) => visit.startsAt - endsAt <= MAX_PASSAGE)
    );
    if (passing) passing.push(visit);
    else storms.push([visit]);
  }
  return storms.flatMap((storm) => {
    const warnings = sharedByPlaces(
      storm.flatMap(({ parts, timeline, watch }) =>
        timeline
          .filter((warning) => parts.some((spell) => isIn(spell, warning)))
          .map((warning) => ({ warning, watch }))
      )
    );
    const spells = storm.flatMap(({ parts, watch }) =>
      parts.map((spell) => ({ code: watchCode(watch), spell }))
    );
    return warnings[0] ? [{ worst: warnings[0], warnings, spells }] : [];
  });
};

/** Compares the feed, as it was read at `readAt`, with what has been told. */
export const findNews = (
  alerts: Alert[],
  watches: Watch[],
  told: ToldPlace[],
  readAt: number
) => {
  const places = watches.map((watch) => {
    const timeline = timelineOf(alerts, watch, readAt);
    const spells = spellsOf(timeline);
    const earlier = toldTo(watch, spells, told);
    return { watch, timeline, ...compareSpells(spells, earlier, readAt) };
  });
  // A deleted place fades as a lifted warning does, so Undo repeats nothing.
  const fading = told
    .filter(({ code }) => !watches.some((watch) => watchCode(watch) === code))
    .map((each) => ({
      ...each,
      spells: compareSpells([], each.spells, readAt).kept,
    }))
    .filter(({ spells }) => spells.length > 0);
  return {
    storms: stormsIn(places),
    told: [
      ...places.map(({ watch, kept }) => ({
        code: watchCode(watch),
        municipalities: watch.municipalities,
        spells: kept,
      })),
      ...fading,
    ],
  };
};

export const withStormTold = (told: ToldPlace[], storm: Storm) =>
  told.map((place) => ({
    ...place,
    spells: [
      ...storm.spells
        .filter(({ code }) => code === place.code)
        .map(({ spell }) => spell),
      ...place.spells,
    ],
  }));
