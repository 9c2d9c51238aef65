import { clockTime, dateOf, dateParts, hourOf } from '@utils/clock';
import { capitalise } from '@utils/text';
import type { Outlook } from '../outlook/outlook';
import type { WetFact } from '../outlook/precipitation';
import type { Timing } from '../outlook/spells';
import type { TemperatureFact } from '../outlook/temperature';
import type { Formatter } from './formatter';

// Lithuanian keeps its word for a thaw for these months.
const WINTER = [11, 12, 1, 2, 3];
const PARTS_OF_DAY = ['night', 'morning', 'day', 'evening'] as const;

const joined = (parts: (string | false | undefined)[], separator: string) =>
  parts.filter(Boolean).join(separator);

/** A figure stays on one line with the word before it, and with its unit. */
const unbroken = (line: string) =>
  line.replace(/ (?=−?\d|mm\b|k?m\/)/g, '\u00a0');

/** A line each for precipitation, temperature and wind, where there is something to say. */
export const outlookLines = (
  { wet, isWhole, temperature, gusts }: Outlook,
  format: Formatter,
  now: number
) => {
  const { t } = format;
  const at = (edge: 'from' | 'onset' | 'by' | 'until', time: number) => {
    // The coming midnight needs no day.
    const isToday = dateOf(time - 1) === dateOf(now);
    const day = isToday
      ? ''
      : format.nearDay(dateOf(time), now, edge === 'until' ? 'Of' : 'On');
    return t(`outlook.when.${edge}`, { time: clockTime(time), day })
      .trim()
      .replace(/\s\s/, ' ');
  };
  const when = ({ phase, time, again }: Timing) =>
    (phase === 'from' || phase === 'until'
      ? at(phase, time)
      : t(`outlook.when.${phase}`)) +
    (again ? ` ${t('outlook.and')} ${at('from', again)}` : '');

  const opening = (fact: WetFact, before?: WetFact) => {
    const { kind, phase, time } = fact;
    const words = { what: t(`outlook.falls.${kind}`), when: when(fact) };
    if (fact.atTimes) return t('outlook.spells', words);
    if (phase !== 'from') return t('outlook.spell', words);
    if (before?.kind === kind) return t('outlook.resumes', words);
    return t('outlook.spell', {
      what: t(`outlook.onsets.${kind}`),
      when: at('onset', time),
    });
  };
  const wetClause = (fact: WetFact, index: number) => {
    const { kind, phase, time, others = [], turns, mm = 0 } = fact;
    const [what, first, second] = [kind, ...others].map((each) =>
      t(`outlook.falls.${each}`)
    );
    const change = turns ? 'turning' : 'mixed';
    // "Rain until 17:00, turning to snow" would put the snow after 17:00.
    const endsLast = turns && phase === 'until';
    return joined(
      [
        endsLast
          ? t('outlook.atFirst', { what })
          : opening(fact, wet[index - 1]),
        first &&
          t(`outlook.${change}${second ? 'Two' : ''}`, { first, second }),
        endsLast && t('outlook.ends', { when: at('by', time) }),
        mm >= 1 && t('outlook.amount', { amount: format.number(mm) }),
      ],
      ', '
    );
  };

  const temperatureClause = (fact: TemperatureFact) => {
    const { kind, phase, time, low } = fact;
    const value = format.temperature(low?.degrees ?? 0);
    if (kind === 'thaw') {
      const key = WINTER.includes(dateParts(dateOf(time)).month)
        ? 'thaw'
        : 'warming';
      return t(`outlook.${key}`, { when: at('onset', time) });
    }
    if (kind === 'freeze') {
      const part = low && PARTS_OF_DAY[Math.floor(hourOf(low.time) / 6)];
      const depth = part && t(`outlook.low.${part}`, { value });
      return joined([t('outlook.freeze', { when: when(fact) }), depth], ', ');
    }
    if (phase === 'from')
      return t('outlook.colder', { value, when: at('by', time) });
    return t(phase === 'goesOn' ? 'outlook.staysZero' : 'outlook.zero', {
      when: when(fact),
    });
  };

  const isOver =
    isWhole && wet.every(({ phase, again }) => phase === 'now' && !again);
  return [
    [
      ...wet.map(wetClause),
      isOver && t(wet[0] ? 'outlook.noMore' : 'outlook.dry'),
    ],
    temperature.map(temperatureClause),
    [
      gusts &&
        t('outlook.gusts', {
          when: when(gusts),
          value: format.wind(gusts.peak),
        }),
    ],
  ]
    .map((clauses) => unbroken(capitalise(joined(clauses, '; '))))
    .filter(Boolean);
};
