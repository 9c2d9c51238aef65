import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TOUCH_TARGET } from '@assets/theme';
import type { MapMarker } from '@domain/mapMessages';
import type { Place } from '@domain/model';
import { useFormat, useNow } from '@hooks/runtime';
import { useRadar } from '@hooks/useRadar';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/buttons';
import { layout, Row } from '../common/layout';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { MapFrame, TOWN_LABELS } from './MapFrame';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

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
    <View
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
      }
      style={layout.fill}>
      <View aria-hidden>
        <Slider
          step={1}
          maximumValue={last}
          value={index}
          onSlidingStart={() => seek(index)}
          onValueChange={(to) => to !== index && seek(to)}
          minimumTrackTintColor={colours.title}
          maximumTrackTintColor={colours.unknownCell}
          thumbTintColor={colours.title}
          style={styles.slider}
        />
      </View>
    </View>
  );
};

const Radar = ({ place, onRetry }: { place: Place; onRetry(): void }) => {
  const { t, moment } = useFormat();
  const now = useNow();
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
        <Row $gap={12}>
          <IconButton
            testID="radar-play"
            icon={playing ? 'pause' : 'play'}
            label={t(playing ? 'maps.pause' : 'maps.play')}
            onPress={radar.togglePlaying}
          />
          <TimeSlider radar={radar} spokenTime={moment(time, now)} />
          <AppText testID="radar-time" weight="bold" maxScale={1.4}>
            {moment(time, now)}
          </AppText>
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

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
