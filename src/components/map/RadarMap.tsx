import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TOUCH_TARGET } from '@assets/theme';
import type { MapMarker } from '@domain/mapMessages';
import type { Place } from '@domain/model';
import { useFormat, useNow } from '@hooks/runtime';
import { useRadar } from '@hooks/useRadar';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { MapFrame, TOWN_LABELS } from './MapFrame';

const Radar = ({ place, onRetry }: { place: Place; onRetry(): void }) => {
  const { t, moment } = useFormat();
  const { colours } = useTheme();
  const now = useNow();
  const radar = useRadar();
  const { time, times, playing } = radar;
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
          <Slider
            testID="radar-slider"
            aria-label={t('maps.frameTime')}
            aria-valuenow={radar.index}
            aria-valuetext={moment(time, now)}
            step={1}
            maximumValue={Math.max(1, times.length - 1)}
            value={radar.index}
            onSlidingStart={() => radar.seek(radar.index)}
            onValueChange={(index) =>
              index !== radar.index && radar.seek(index)
            }
            minimumTrackTintColor={colours.title}
            maximumTrackTintColor={colours.unknownCell}
            thumbTintColor={colours.title}
            style={styles.slider}
          />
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

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET } });
