import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Day } from '@domain/weather/days';
import { spokenDay } from '@domain/wording/spoken';
import { useFormat, useNow } from '@hooks/runtime';
import { useRoomForText } from '@hooks/useRoomForText';
import { dateOf } from '@utils/clock';
import { capitalise } from '@utils/text';
import { AppText, Caption } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { SpokenButton } from '../common/Spoken';
import { PrecipBar } from './PrecipBar';
import { WeatherSymbol } from './WeatherSymbol';

export const DayRow = memo(({ day }: { day: Day }) => {
  const format = useFormat();
  const { t } = format;
  const { colours, fontScale } = useTheme();
  const navigation = useNavigation();
  const room = useRoomForText();
  const isToday = day.date === dateOf(useNow());
  return (
    <SpokenButton
      testID={`day-${day.date}`}
      as={spokenDay(day, format)}
      onPress={() => navigation.navigate('Day', { date: day.date })}
      style={[styles.row, { borderBottomColor: colours.hairline }]}>
      <View style={{ width: 76 * fontScale }}>
        <AppText weight="bold" tone="title">
          {isToday
            ? capitalise(t('dates.today'))
            : format.weekdayShort(day.date)}
        </AppText>
        <Caption size={13}>{format.dayMonth(day.date, 'monthsShort')}</Caption>
      </View>
      <WeatherSymbol
        condition={day.condition}
        daylight={day.daytime}
        size={44}
      />
      <View style={[styles.range, { flexBasis: 80 * fontScale }]}>
        <AppText weight="bold" size={room < 360 ? 16 : 18}>
          {format.range(day)}
        </AppText>
        {day.coverage !== 'whole' && (
          <Caption size={12} align="center">
            {t(`forecast.${day.coverage}`)}
          </Caption>
        )}
      </View>
      {room > 500 && (
        <Row style={{ width: 110 * fontScale }}>
          <Icon name="wind" size={18} />
          <AppText>{format.wind(day.maxWind)}</AppText>
        </Row>
      )}
      <View style={styles.precip}>
        <Caption tone={day.precip ? 'text' : 'secondary'}>
          {format.precip(day.precip)}
        </Caption>
        <PrecipBar hours={day.hourlyPrecip} />
      </View>
    </SpokenButton>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 4,
    minHeight: 72,
    paddingVertical: 8,
    borderBottomWidth: 1,
  },
  range: { flexGrow: 1, alignItems: 'center' },
  precip: { alignItems: 'flex-end', gap: 4 },
});
