import type { Day } from '@domain/weather/days';
import { rangeJoint } from '@domain/wording/formatter';
import { useFormat } from '@hooks/store';
import { round } from '@utils/numbers';
import { Span } from '../common/text';

export const isFrost = (value: number | null) => round(value ?? 0) < 0;

/** A temperature within a text. Below zero it has a colour of its own. */
export const Degrees = ({ value }: { value: number | null }) => {
  const text = useFormat().temperature(value);
  return isFrost(value) ? <Span $tone="water">{text}</Span> : text;
};

export const DegreeRange = ({ min, max }: Pick<Day, 'min' | 'max'>) => (
  <>
    <Degrees value={min} />
    {rangeJoint(min, max)}
    <Degrees value={max} />
  </>
);
