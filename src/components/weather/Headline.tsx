import { StyleSheet } from 'react-native';
import { fixed } from '@assets/theme';
import type { Condition } from '@domain/weather/conditions';
import { sentence } from '@domain/wording/spoken';
import { useFormat } from '@hooks/runtime';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';
import { Spoken } from '../common/Spoken';
import { WeatherSymbol } from './WeatherSymbol';

export const HERO_MAX_SCALE = 1.5;

const OLD_INK = {
  cloud: fixed.onSkyOld,
  sun: fixed.onSkyOld,
  water: fixed.onSkyOld,
};

interface Props {
  temperature: number | null;
  condition: Condition | null;
  daylight: boolean;
  caption: string;
  old?: boolean;
  testID: string;
}

/** The hero's large temperature, with its sky and where it is from. */
export const Headline = ({
  temperature,
  condition,
  daylight,
  caption,
  old,
  testID,
}: Props) => {
  const format = useFormat();
  const words = condition && format.condition(condition);
  const ink = {
    color: old ? fixed.onSkyOld : fixed.onSky,
    maxScale: HERO_MAX_SCALE,
    align: 'center',
  } as const;
  return (
    <Spoken
      as={sentence([format.spokenTemperature(temperature), words, caption])}
      style={styles.headline}>
      {words && (
        <AppText size={18} weight="medium" {...ink}>
          {words}
        </AppText>
      )}
      <Row $gap={12}>
        {condition && (
          <WeatherSymbol
            condition={condition}
            daylight={daylight}
            size={84}
            ink={old ? OLD_INK : fixed.skySymbol}
          />
        )}
        <AppText
          testID={testID}
          size={72}
          weight="light"
          {...ink}
          maxScale={1.2}>
          {format.temperature(temperature)}
        </AppText>
      </Row>
      {caption !== '' && (
        <AppText size={14} {...ink}>
          {caption}
        </AppText>
      )}
    </Spoken>
  );
};

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 2 },
});
