// Which phenomena are news for the user's places.
import { unique } from '@utils/lists';
import { MUNICIPALITIES } from '../places/municipalities';
import type { UserPlace } from '../places/userPlace';
import { covers } from './areas';
import type { Alert } from './bulletin';
import {
  answersFor,
  follow,
  forgetGone,
  stretchesIn,
  type Stretch,
} from './told';

const listedIn = (municipalities: string[], alerts: Alert[], now: number) => {
  const read = alerts.filter(({ unconfirmed }) => !unconfirmed);
  return unique(municipalities).flatMap((code) => stretchesIn(code, read, now));
};

/** Compares the feed, as it was read at `now`, with what has been told. */
export const findNews = (
  alerts: Alert[],
  places: UserPlace[],
  record: Stretch[],
  now: number
) => {
  const own = places.flatMap(({ municipalities }) => municipalities);
  const followed = [...own, ...record.map(({ municipality }) => municipality)];
  const listed = listedIn(followed.sort(), alerts, now);
  const { told, untold } = follow(record, listed, now);

  // "My location" lies in up to three municipalities, and is told once for all.
  const isNewsTo = ({ municipalities }: UserPlace, stretch: Stretch) =>
    municipalities.includes(stretch.municipality) &&
    !told.some(
      (each) =>
        each.municipality !== stretch.municipality &&
        municipalities.includes(each.municipality) &&
        each.phenomenon === stretch.phenomenon &&
        each.level === stretch.level &&
        answersFor(each, stretch, now)
    );
  const news = untold.filter((each) =>
    places.some((place) => isNewsTo(place, each))
  );
  const heard = untold.filter(
    (each) => own.includes(each.municipality) && !news.includes(each)
  );
  const kept = alerts.filter(({ unconfirmed }) => unconfirmed);
  return { news, told: forgetGone([...told, ...heard], kept, now) };
};

/** Told of a row, the user knows of it in all of the row's areas. */
export const toldBy = (rows: Alert[], places: UserPlace[], now: number) =>
  listedIn(
    MUNICIPALITIES.map(({ code }) => code),
    rows.filter((row) => places.some((place) => covers(row, place))),
    now
  );
