import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fixed } from '@assets/theme';
import {
  borrowedValues,
  feelsLikeSource,
  type CurrentWeather,
} from '@domain/weather/current';
import { stationLabel } from '@domain/wording/places';
import { sentence, spokenWind } from '@domain/wording/spoken';
import { useFormat, useNow } from '@hooks/runtime';
import { capitalise } from '@utils/text';
import { AppText } from '../common/AppText';
import { layout, Row } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { HERO_MAX_SCALE } from './Headline';
import { WindArrow } from './WindArrow';

interface Fact {
  name: 'feelsLike' | 'wind' | 'gusts' | 'humidity' | 'pressure';
  text: string;
  spoken?: string;
  before?: ReactNode;
}

export const ObservedFacts = memo(
  ({ current }: { current: CurrentWeather }) => {
    const format = useFormat();
    const { t } = format;
    const now = useNow();
    const room = {
      minWidth: 44 * Math.min(useTheme().fontScale, HERO_MAX_SCALE),
    };
    const color = current.old ? fixed.onSkyOld : fixed.onSky;
    const ink = { color, maxScale: HERO_MAX_SCALE, align: 'center' } as const;

    const wind = current.wind?.point;
    const feelsLike = feelsLikeSource(current)?.point.feelsLike;
    const facts: Fact[] = [
      {
        name: 'feelsLike',
        text: format.temperature(feelsLike),
        spoken: format.spokenTemperature(feelsLike),
      },
      {
        name: 'wind',
        text: format.wind(wind?.windSpeed),
        spoken: spokenWind(wind, format),
        before: (
          <WindArrow
            from={wind?.windSpeed ? wind.windDir : null}
            color={color}
          />
        ),
      },
      {
        name: 'gusts',
        text: format.wind(wind?.windGust),
        spoken: format.spokenWind(wind?.windGust),
      },
      {
        name: 'humidity',
        text: format.percent(current.humidity?.point.humidity),
      },
      {
        name: 'pressure',
        text: format.pressure(current.pressure?.point.pressure),
      },
    ];

    return (
      <View style={[layout.column, styles.frame]}>
        <View style={styles.facts}>
          {facts.map(({ name, text, spoken = text, before }) => (
            <Spoken
              key={name}
              testID={`fact-${name}`}
              as={sentence([t(`measures.${name}`), spoken])}
              style={[styles.fact, room]}>
              <AppText size={13} {...ink}>
                {t(`measures.${name}`)}
              </AppText>
              <Row $gap={3}>
                {before}
                <AppText size={15} weight="bold" {...ink}>
                  {text}
                </AppText>
              </Row>
            </Spoken>
          ))}
        </View>
        {borrowedValues(current).map(({ source, values }) => (
          <AppText key={values.join()} testID="borrowed" size={13} {...ink}>
            {capitalise(
              values
                .map((value) => t(`measures.${value}`).toLowerCase())
                .join(', ')
            )}
            {`: ${stationLabel(source, format)}, ${format.moment(source.point.time, now)}`}
          </AppText>
        ))}
      </View>
    );
  }
);

const styles = StyleSheet.create({
  frame: { gap: 6, paddingTop: 12, paddingHorizontal: 8 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 6,
    rowGap: 8,
  },
  fact: { alignItems: 'center' },
});
