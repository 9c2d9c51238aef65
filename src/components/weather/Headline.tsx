import { styled } from 'styled-components/native';
import type { Condition } from '@domain/weather/conditions';
import { sentence, spokenFeelsLike } from '@domain/wording/spoken';
import { useFormat } from '@hooks/store';
import { Row, Stack } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { Caption, Display, Footnote, Lead } from '../common/text';
import { WeatherSymbol } from './WeatherSymbol';

interface Props {
  temperature?: number | null;
  feelsLike?: number | null;
  condition?: Condition | null;
  daylight?: boolean;
  caption: string;
  testID: string;
}

const Centred = styled(Spoken)({ alignItems: 'center' });
const Figures = styled(Row)({ rowGap: 0 });

/** The hero's large temperature, with its sky and where it is from. */
export const Headline = ({
  temperature,
  feelsLike,
  condition,
  daylight = true,
  caption,
  testID,
}: Props) => {
  const format = useFormat();
  const words = condition && format.condition(condition);
  return (
    <Centred
      says={sentence([
        format.spokenTemperature(temperature),
        spokenFeelsLike(feelsLike, format),
        words,
        caption,
      ])}>
      {words && (
        <Lead $weight="medium" $align="center">
          {words}
        </Lead>
      )}
      <Figures $wrap $centred>
        {condition && (
          <WeatherSymbol condition={condition} daylight={daylight} size={64} />
        )}
        <Display testID={testID} maxFontSizeMultiplier={1.2}>
          {format.temperature(temperature)}
        </Display>
        {feelsLike !== undefined && (
          <Stack testID="fact-feelsLike" $gap="none" $centred>
            <Footnote>{format.t('measures.feelsLike')}</Footnote>
            <Lead $weight="medium">{format.temperature(feelsLike)}</Lead>
          </Stack>
        )}
      </Figures>
      {caption !== '' && <Caption $align="center">{caption}</Caption>}
    </Centred>
  );
};
