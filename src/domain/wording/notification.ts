import { groupBy, sortBy, unique } from '@utils/lists';
import type { UserPlace } from '../places/userPlace';
import type { Warning } from '../warnings/timeline';
import type { Formatter } from './formatter';
import { userPlaceName } from './places';
import { warningGist, warningHours } from './warnings';

/** A line for each set of places with the same hours and text. An empty timeline is lifted. */
export const notificationBody = (
  places: { place: UserPlace; timeline: Warning[] }[],
  format: Formatter,
  now: number
) => {
  const { t } = format;
  const namesOf = (list: { place: UserPlace }[]) =>
    list.map(({ place }) => userPlaceName(place, format)).join(', ');
  const each = places.flatMap(({ place, timeline }) =>
    timeline.map((warning) => ({
      ...warning,
      place,
      // By weekday, since a notification may be read the next day.
      hours: warningHours(warning, { ...format, ...format.lasting }, now),
      gist: warningGist(warning, format, now),
    }))
  );
  const differ = (field: 'level' | 'gist') =>
    unique(each.map((warning) => warning[field])).length > 1;
  const lines = groupBy(
    sortBy(each, ({ startsAt }) => startsAt),
    ({ hours, level, gist }) =>
      hours +
      (differ('level') ? ` (${t(`levels.short.${level}`)})` : '') +
      (differ('gist') && gist ? `. ${gist}` : '')
  );
  const lifted = namesOf(places.filter(({ timeline }) => !timeline[0]));
  return [
    ...[...lines].map(([line, alike]) => `${namesOf(alike)}: ${line}`),
    !differ('gist') && each[0]?.gist,
    lifted && t('notify.lifted', { places: lifted }),
  ]
    .filter(Boolean)
    .join('\n');
};
