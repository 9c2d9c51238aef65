// Turns the news of all the user's places into storms, one notification each.
import * as v from 'valibot';
import { HOUR } from '@config/durations';
import { groupBy, sortBy } from '@utils/lists';
import { userPlaceCode, type UserPlace } from '../places/userPlace';
import type { Alert } from './bulletin';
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
const toldTo = (userPlace: UserPlace, spells: Spell[], told: ToldPlace[]) => {
  const own = told.find(({ code }) => code === userPlaceCode(userPlace));
  if (own) return own.spells;
  const nearby = told
    .filter(({ municipalities }) =>
      municipalities.some((code) => userPlace.municipalities.includes(code))
    )
    .flatMap((each) => each.spells);
  return [...heardOf(spells, nearby), ...nearby];
};

const isIn = (spell: Spell, warning: Warning) =>
  warning.phenomenon === spell.phenomenon &&
  severityOf(warning.level) >= severityOf(spell.level) &&
  overlap(warning, spell);

interface PlaceNews {
  userPlace: UserPlace;
  timeline: Warning[];
  news: Spell[];
}

const stormsIn = (places: PlaceNews[]): Storm[] => {
  const visits = places.flatMap(({ userPlace, timeline, news }) =>
    [...groupBy(news, ({ phenomenon }) => phenomenon)].flatMap(
      ([phenomenon, spells]) =>
        runsOf(spells, 0).map((run) => ({
          ...run,
          phenomenon,
          userPlace,
          timeline,
        }))
    )
  );
  const storms: (typeof visits)[] = [];
  for (const visit of sortBy(visits, ({ startsAt }) => startsAt)) {
    const passing = storms.find(
      (storm) =>
        storm.every(
          ({ phenomenon, userPlace }) =>
            phenomenon === visit.phenomenon && userPlace !== visit.userPlace
        ) && storm.some(({ endsAt }) => visit.startsAt - endsAt <= MAX_PASSAGE)
    );
    if (passing) passing.push(visit);
    else storms.push([visit]);
  }
  return storms.flatMap((storm) => {
    const warnings = sharedByPlaces(
      storm.flatMap(({ parts, timeline, userPlace }) =>
        timeline
          .filter((warning) => parts.some((spell) => isIn(spell, warning)))
          .map((warning) => ({ warning, userPlace }))
      )
    );
    const spells = storm.flatMap(({ parts, userPlace }) =>
      parts.map((spell) => ({ code: userPlaceCode(userPlace), spell }))
    );
    return warnings[0] ? [{ worst: warnings[0], warnings, spells }] : [];
  });
};

/** Compares the feed, as it was read at `readAt`, with what has been told. */
export const findNews = (
  alerts: Alert[],
  userPlaces: UserPlace[],
  told: ToldPlace[],
  readAt: number
) => {
  const places = userPlaces.map((userPlace) => {
    const timeline = timelineOf(alerts, userPlace, readAt);
    const spells = spellsOf(timeline);
    const earlier = toldTo(userPlace, spells, told);
    return { userPlace, timeline, ...compareSpells(spells, earlier, readAt) };
  });
  // A deleted place fades as a lifted warning does, so Undo repeats nothing.
  const fading = told
    .filter(
      ({ code }) =>
        !userPlaces.some((userPlace) => userPlaceCode(userPlace) === code)
    )
    .map((each) => ({
      ...each,
      spells: compareSpells([], each.spells, readAt).kept,
    }))
    .filter(({ spells }) => spells.length > 0);
  return {
    storms: stormsIn(places),
    told: [
      ...places.map(({ userPlace, kept }) => ({
        code: userPlaceCode(userPlace),
        municipalities: userPlace.municipalities,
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
