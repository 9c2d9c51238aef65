import { styled } from 'styled-components/native';
import type { Condition } from '@domain/weather/conditions';
import { sentence } from '@domain/wording/spoken';
import { useFormat } from '@hooks/store';
import { Row } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { Caption, Display, Lead } from '../common/text';
import { WeatherSymbol } from './WeatherSymbol';

interface Props {
  temperature: number | null;
  condition: Condition | null;
  daylight: boolean;
  caption: string;
  testID: string;
}

const Centred = styled(Spoken)({ alignItems: 'center' });

/** The hero's large temperature, with its sky and where it is from. */
export const Headline = ({
  temperature,
  condition,
  daylight,
  caption,
  testID,
}: Props) => {
  const format = useFormat();
  const words = condition && format.condition(condition);
  return (
    <Centred
      says={sentence([format.spokenTemperature(temperature), words, caption])}>
      {words && (
        <Lead $weight="medium" $align="center">
          {words}
        </Lead>
      )}
      <Row $gap="m">
        {condition && (
          <WeatherSymbol condition={condition} daylight={daylight} size={80} />
        )}
        <Display testID={testID} maxFontSizeMultiplier={1.2}>
          {format.temperature(temperature)}
        </Display>
      </Row>
      {caption !== '' && <Caption $align="center">{caption}</Caption>}
    </Centred>
  );
};
