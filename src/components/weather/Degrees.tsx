import { rangeJoint } from '@domain/wording/formatter';
import { useFormat } from '@hooks/store';
import { round } from '@utils/numbers';
import { Span } from '../common/text';

/** A temperature within a text. Below zero it has a colour of its own. */
export const Degrees = ({ value }: { value: number | null }) => {
  const text = useFormat().temperature(value);
  return round(value ?? 0) < 0 ? <Span $tone="water">{text}</Span> : text;
};

export const DegreeRange = ({
  min,
  max,
}: {
  min: number | null;
  max: number | null;
}) => (
  <>
    <Degrees value={min} />
    {rangeJoint(min, max)}
    <Degrees value={max} />
  </>
);
