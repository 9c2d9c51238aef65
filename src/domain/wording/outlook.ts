import { clockTime, dateOf, hourOf } from '@utils/clock';
import { capitalise } from '@utils/text';
import type { OutlookFact, WetKind } from '../weather/outlook';
import { stepStart, type Step } from '../weather/steps';
import { END_OF_DAY } from './dates';
import type { Formatter } from './formatter';

const PARTS_OF_DAY = [
  [6, 'early'],
  [12, 'morning'],
  [18, 'afternoon'],
  [22, 'evening'],
] as const;

const partOfDay = (time: number, { t }: Formatter, now: number) => {
  const part = PARTS_OF_DAY.find(([end]) => hourOf(time) < end)?.[1] ?? 'night';
  return t(
    `outlook.${dateOf(time) === dateOf(now) ? 'today' : 'tomorrow'}.${part}`
  );
};

/** A longer step is given whole: the forecast does not say when within it. */
const turn = (
  edge: 'from' | 'until',
  kind: WetKind,
  step: Step,
  { t }: Formatter,
  now: number
) => {
  const start = stepStart(step);
  const times = {
    from: clockTime(start),
    until: clockTime(step.time).replace('00:00', END_OF_DAY),
  };
  const isExact = step.hours === 1;
  return t(`outlook.${edge}${isExact ? '' : 'Between'}`, {
    kind: t(`outlook.kinds.${kind}`),
    time: isExact ? times[edge] : `${times.from}–${times.until}`,
    day: dateOf(start) > dateOf(now) ? ` ${t('dates.tomorrow')}` : '',
  });
};

const clausesOf = (fact: OutlookFact, format: Formatter, now: number) => {
  const { t } = format;
  const amount =
    'mm' in fact &&
    fact.mm >= 1 &&
    t('outlook.amount', { amount: format.number(fact.mm) });
  switch (fact.type) {
    case 'from':
      return [turn('from', fact.kind, fact.step, format, now), amount];
    case 'until':
      return [
        turn('until', fact.kind, fact.step, format, now),
        fact.again && t('outlook.again'),
      ];
    case 'goesOn':
    case 'ending':
      return [
        t(`outlook.${fact.type}`, { kind: t(`outlook.kinds.${fact.kind}`) }),
        amount,
      ];
    case 'frost':
    case 'gusts': {
      const value = (fact.type === 'frost' ? format.temperature : format.wind)(
        fact.value
      );
      return [
        t(`outlook.${fact.type}`, {
          value,
          when: partOfDay(fact.step.time, format, now),
        }),
      ];
    }
    case 'dry':
      return [t('outlook.dry')];
  }
};

export const outlookText = (
  facts: OutlookFact[],
  format: Formatter,
  now: number
) =>
  facts
    .map((fact) =>
      capitalise(clausesOf(fact, format, now).filter(Boolean).join(', '))
    )
    .join(' · ');
