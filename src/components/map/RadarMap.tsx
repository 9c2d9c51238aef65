import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { TOUCH_TARGET } from '@assets/theme';
import type { MapMarker } from '@domain/mapMessages';
import type { Place } from '@domain/model';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useRadar } from '@hooks/useRadar';
import { BodyText } from '../common/text';
import { IconButton } from '../common/buttons';
import { Fill, Row } from '../common/layout';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { MapFrame, TOWN_LABELS } from './MapFrame';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

const Track = styled(Slider)({ height: TOUCH_TARGET });

interface TimeSliderProps {
  radar: ReturnType<typeof useRadar>;
  spokenTime: string;
}

/** A plain view speaks for the slider, whose native control takes no name on iOS. */
const TimeSlider = ({ radar, spokenTime }: TimeSliderProps) => {
  const { t } = useFormat();
  const { colours } = useTheme();
  const { index, times, seek } = radar;
  const last = Math.max(1, times.length - 1);
  return (
    <Fill
      testID="radar-slider"
      accessible
      accessibilityRole="adjustable"
      aria-label={t('maps.frameTime')}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={index}
      aria-valuetext={spokenTime}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        seek(actionName === 'increment' ? index + 1 : Math.max(0, index - 1))
      }>
      <View aria-hidden>
        <Track
          step={1}
          maximumValue={last}
          value={index}
          onSlidingStart={() => seek(index)}
          onValueChange={(to) => to !== index && seek(to)}
          minimumTrackTintColor={colours.title}
          maximumTrackTintColor={colours.unknownCell}
          thumbTintColor={colours.title}
        />
      </View>
    </Fill>
  );
};

const Radar = ({ place, onRetry }: { place: Place; onRetry(): void }) => {
  const { t, moment } = useFormat();
  const now = useHour();
  const radar = useRadar();
  const { time, playing } = radar;
  const here: MapMarker = {
    id: 'here',
    kind: 'here',
    lat: place.lat,
    lon: place.lon,
    lines: [],
    label: place.name,
  };
  return (
    <MapFrame
      base="region"
      markers={[...TOWN_LABELS, here]}
      radarFrames={radar.frames}
      radarTime={time}
      onMessage={radar.onMessage}>
      {time === undefined && !radar.done && <Skeleton height={TOUCH_TARGET} />}
      {time === undefined && radar.done && (
        <Notice
          testID="radar-failure"
          text={t('maps.noFrames')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      {time !== undefined && (
        <Row $gap="m">
          <IconButton
            testID="radar-play"
            icon={playing ? 'pause' : 'play'}
            label={t(playing ? 'maps.pause' : 'maps.play')}
            onPress={radar.togglePlaying}
          />
          <TimeSlider radar={radar} spokenTime={moment(time, now)} />
          <BodyText
            testID="radar-time"
            $weight="bold"
            maxFontSizeMultiplier={1.4}>
            {moment(time, now)}
          </BodyText>
        </Row>
      )}
    </MapFrame>
  );
};

export const RadarMap = ({ place }: { place: Place }) => {
  const [attempt, setAttempt] = useState(0);
  return (
    <Radar
      key={attempt}
      place={place}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
};
