import { groupBy, sortBy, unique } from '@utils/lists';
import { capitalise } from '@utils/text';
import type { Bilingual } from '../model';
import { knownPhenomenon } from '../warnings/phenomena';
import { isActive, partsAhead, type Warning } from '../warnings/timeline';
import { areasText } from './areas';
import type { Formatter } from './formatter';
import { inLanguage } from './language';

type Hours = Pick<Warning, 'startsAt' | 'endsAt' | 'noStart' | 'noEnd'>;

/** A headline names the phenomenon, and then lists its areas. */
const nameIn = (headline: string) => headline.split(/:| alert for /)[0]?.trim();

/** LHMT's own words where it gives them. */
export const warningTitle = (
  { phenomenon, parts }: Warning,
  { t, language }: Formatter
) => {
  const known = knownPhenomenon(phenomenon);
  const names = [
    ...parts.map(({ headline }) => nameIn(headline[language])),
    known && t(`phenomena.${known}`),
    ...parts.map(({ headline }) => nameIn(inLanguage(headline, language))),
    capitalise(phenomenon.replace(/-/g, ' ')),
  ];
  return names.find(Boolean) ?? t('phenomena.unknown');
};

export const warningLabel = (warning: Warning, format: Formatter) =>
  `${format.t(`levels.${warning.level}`)}: ${warningTitle(warning, format)}`;

/** The first line of the description that is in force, or is next. */
export const warningGist = (
  warning: Warning,
  { language }: Formatter,
  now: number
) =>
  partsAhead(warning, now)
    .map(
      ({ description }) =>
        inLanguage(description, language)
          .trim()
          .split(/[\r\n]/)[0]
    )
    .find(Boolean);

const until = ({ endsAt, noEnd }: Hours, { t, end }: Formatter, now: number) =>
  noEnd ? t('warnings.noEnd') : t('warnings.until', { time: end(endsAt, now) });

/** The next thing to happen: its start, or else its end. */
const nextTurn = (hours: Hours, format: Formatter, now: number) =>
  isActive(hours, now)
    ? until(hours, format, now)
    : format.t('warnings.from', { time: format.start(hours.startsAt, now) });

export const warningHours = (hours: Hours, format: Formatter, now: number) => {
  if (hours.noStart) return until(hours, format, now);
  if (!hours.noEnd) return format.period(hours, now);
  const from = format.t('warnings.from', {
    time: format.start(hours.startsAt, now),
  });
  return `${from}, ${until(hours, format, now)}`;
};

/** The hours that are left of it. */
export const hoursAhead = (hours: Hours, format: Formatter, now: number) =>
  (isActive(hours, now) ? until : warningHours)(hours, format, now);

/** A storm's levels in a line. A step's end goes unsaid where the next begins then. */
export const stepsText = (steps: Warning[], format: Formatter, now: number) =>
  capitalise(
    steps
      .map((step, index) => {
        const when =
          step.endsAt === steps[index + 1]?.startsAt ? nextTurn : hoursAhead;
        return `${format.t(`levels.short.${step.level}`)} ${when(step, format, now)}`;
      })
      .join(', ')
  );

/** Each part's text, labelled with the hours and areas in which parts differ. */
export const warningDetails = (
  warning: Warning,
  format: Formatter,
  now: number
) => {
  const ahead = sortBy(partsAhead(warning, now), ({ startsAt }) => startsAt);
  const worded = (text: Bilingual) => inLanguage(text, format.language);
  const parts = [
    ...groupBy(
      ahead,
      (part) => warningHours(part, format, now) + worded(part.description)
    ).values(),
  ].map((alike) => ({
    hours: capitalise(warningHours(alike[0], format, now)),
    areas: areasText(alike, format),
    text: worded(alike[0].description),
  }));
  const differ = (field: 'hours' | 'areas') =>
    unique(parts.map((part) => part[field])).length > 1;
  return {
    areas: differ('areas') ? null : parts[0]?.areas,
    parts: parts
      .filter(({ text }) => text !== '' || differ('areas'))
      .map(({ hours, areas, text }) => ({
        label: [differ('hours') && hours, differ('areas') && areas]
          .filter(Boolean)
          .join(' · '),
        text,
      })),
    instructions: unique(
      ahead.map(({ instruction }) => worded(instruction))
    ).filter(Boolean),
  };
};
