import type { Day } from '@domain/weather/days';
import { spokenDay } from '@domain/wording/spoken';
import { useFormat } from '@hooks/store';
import { Row, Stack } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { BodyText, Caption, Figure } from '../common/text';
import { DegreeRange } from '../weather/Degrees';
import { WeatherSymbol } from '../weather/WeatherSymbol';

export const DayTotals = ({ day }: { day: Day }) => {
  const format = useFormat();
  const { t } = format;
  return (
    <Spoken testID="day-totals" says={spokenDay(day, format)}>
      <Row $gap="l" $wrap $centred>
        <WeatherSymbol
          condition={day.condition}
          daylight={day.daytime}
          size={72}
        />
        <Stack $gap="none" $flex="shrink">
          <Figure maxFontSizeMultiplier={1.5}>
            <DegreeRange min={day.min} max={day.max} />
          </Figure>
          {day.condition && (
            <BodyText>{format.condition(day.condition)}</BodyText>
          )}
          <Caption>
            {`${t('measures.precip')} ${format.precip(day.precip, day.precipAtLeast)}`}
            {day.coverage !== 'whole' && ` · ${t(`forecast.${day.coverage}`)}`}
          </Caption>
        </Stack>
      </Row>
    </Spoken>
  );
};
