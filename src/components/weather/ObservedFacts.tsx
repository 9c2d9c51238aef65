import { memo, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { borrowedValues, type CurrentWeather } from '@domain/weather/current';
import { stationLabel } from '@domain/wording/places';
import { sentence, spokenWind } from '@domain/wording/spoken';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { Ground } from '../common/Ground';
import { Column, Row } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { Caption, Footnote } from '../common/text';
import { WindArrow } from './wind';

interface Fact {
  name: 'wind' | 'gusts' | 'humidity' | 'pressure';
  text: string;
  spoken?: string;
  before?: ReactNode;
}

const Frame = styled(Column)({
  gap: SPACE.xs,
  paddingTop: SPACE.s,
  paddingHorizontal: SPACE.xs,
});
const Facts = styled(Row)({
  justifyContent: 'space-evenly',
  columnGap: SPACE.s,
});
const Labelled = styled(Spoken)({ alignItems: 'center' });

/** One short line a station. Only a screen reader lists every value. */
const Borrowed = ({ current }: { current: CurrentWeather }) => {
  const format = useFormat();
  const { t } = format;
  const now = useHour();
  return borrowedValues(current).map(({ source, values }) => {
    const names = values.map((value) => t(`measures.${value}`));
    const [first] = names;
    const origin = `${stationLabel(source, format)}, ${format.moment(source.point.time, now)}`;
    return (
      <Spoken
        key={values.join()}
        testID="borrowed"
        says={`${names.join(', ')}: ${origin}`}>
        <Footnote $align="center">
          {`${names.length > 1 ? t('home.andMore', { first }) : first}: ${origin}`}
        </Footnote>
      </Spoken>
    );
  });
};

export const ObservedFacts = memo(
  ({ current }: { current: CurrentWeather }) => {
    const format = useFormat();
    const { t } = format;
    const wind = current.wind?.point;
    const direction = format.windDirection(wind);
    const letters =
      direction === null ? '' : `${format.windFrom(direction, 'short')} `;
    const facts: Fact[] = [
      {
        name: 'wind',
        text: letters + format.wind(wind?.windSpeed),
        spoken: spokenWind(wind, format),
        before: <WindArrow of={wind} />,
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
      <Ground name={current.old ? 'oldSky' : 'sky'}>
        <Frame>
          <Facts $wrap>
            {facts.map(({ name, text, spoken = text, before }) => (
              <Labelled
                key={name}
                testID={`fact-${name}`}
                says={sentence([t(`measures.${name}`), spoken])}>
                <Footnote>{t(`measures.${name}`)}</Footnote>
                <Row $gap="hair">
                  {before}
                  <Caption $weight="bold">{text}</Caption>
                </Row>
              </Labelled>
            ))}
          </Facts>
          <Borrowed current={current} />
        </Frame>
      </Ground>
    );
  }
);
