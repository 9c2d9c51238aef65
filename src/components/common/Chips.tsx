import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import { Row } from './layout';
import { BodyText } from './text';
import { Touchable } from './Touchable';

interface Props<T> {
  /** Each chip's test id is this, a dash and its value. */
  id: string;
  values: readonly T[];
  chosen: T;
  labelOf(value: NoInfer<T>): string;
  onChoose(value: NoInfer<T>): void;
}

const Chip = styled(Touchable)(
  ({ theme: { colours }, 'aria-checked': on }) => ({
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    paddingHorizontal: SPACE.m,
    borderColor: on ? colours.title : colours.hairline,
    backgroundColor: on ? colours.selected : undefined,
  })
);

export const Chips = <T extends string>({
  id,
  values,
  chosen,
  labelOf,
  onChoose,
}: Props<T>) => (
  <Row $wrap role="radiogroup">
    {values.map((value) => (
      <Chip
        key={value}
        testID={`${id}-${value}`}
        role="radio"
        aria-checked={value === chosen}
        onPress={() => onChoose(value)}>
        <BodyText
          $weight={value === chosen ? 'bold' : 'regular'}
          $tone={value === chosen ? 'title' : 'secondary'}
          $align="center">
          {labelOf(value)}
        </BodyText>
      </Chip>
    ))}
  </Row>
);
