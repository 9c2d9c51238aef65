import { View } from 'react-native';
import type { Day } from '@domain/weather/days';
import { spokenDay } from '@domain/wording/spoken';
import { useFormat } from '@hooks/runtime';
import { AppText, Caption } from '../common/AppText';
import { layout, Row } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { WeatherSymbol } from '../weather/WeatherSymbol';

export const DayTotals = ({ day }: { day: Day }) => {
  const format = useFormat();
  const { t } = format;
  return (
    <Spoken testID="day-totals" as={spokenDay(day, format)}>
      <Row $gap={16} $wrap style={layout.centred}>
        <WeatherSymbol
          condition={day.condition}
          daylight={day.daytime}
          size={72}
        />
        <View style={layout.shrink}>
          <AppText size={28} weight="medium" maxScale={1.5}>
            {format.range(day)}
          </AppText>
          {day.condition && (
            <AppText>{format.condition(day.condition)}</AppText>
          )}
          <Caption>
            {`${t('measures.precip')} ${format.precip(day.precip)}`}
            {day.coverage !== 'whole' && ` · ${t(`forecast.${day.coverage}`)}`}
          </Caption>
        </View>
      </Row>
    </Spoken>
  );
};
