import { useTheme } from 'styled-components/native';
import { TOUCH_TARGET } from '@assets/theme';
import type { Place } from '@domain/model';
import { placeName } from '@domain/wording/places';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useRadar } from '@hooks/useRadar';
import { BodyText } from '../common/text';
import { IconButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { labelOf, MapFrame, TOWN_LABELS } from './MapFrame';
import { RadarKey } from './RadarKey';
import { TimeSlider } from './TimeSlider';

// One width, with "yesterday" or without, so that the slider keeps its own.
const TIME_WIDTH = 74;

export const RadarMap = ({ place }: { place: Place }) => {
  const format = useFormat();
  const { t, moment } = format;
  const { fontScale } = useTheme();
  const now = useHour();
  const radar = useRadar();
  const { time, stalledAt, playing } = radar;
  const { code, lat, lon } = place;
  const here = labelOf({ ...place, name: placeName(place, format) }, 'here');
  const retry = {
    label: t(radar.fetching ? 'common.loading' : 'common.retry'),
    onPress: radar.retry,
  };
  return (
    <MapFrame
      base="region"
      centre={{ lat, lon }}
      markers={[here, ...TOWN_LABELS.filter(({ id }) => id !== code)]}
      radarRequest={radar.request}
      radarTime={time}
      onMessage={radar.onMessage}>
      {time === undefined &&
        (radar.failed ? (
          <Notice
            testID="radar-failure"
            text={t('maps.noFrames')}
            action={retry}
          />
        ) : (
          <Skeleton height={TOUCH_TARGET} />
        ))}
      {stalledAt !== undefined && (
        <Notice
          testID="radar-old"
          icon="history"
          text={t('maps.oldFrames', { time: moment(stalledAt, now) })}
          action={retry}
        />
      )}
      {time !== undefined && (
        <Row $gap="xs">
          <IconButton
            testID="radar-play"
            icon={playing ? 'pause' : 'play'}
            label={t(playing ? 'maps.pause' : 'maps.play')}
            onPress={radar.togglePlaying}
          />
          <TimeSlider radar={radar} spokenTime={moment(time, now)} />
          <BodyText
            testID="radar-time"
            style={{ width: TIME_WIDTH * fontScale }}
            $align="center"
            $weight="bold"
            $tone={stalledAt === undefined ? 'text' : 'alert'}>
            {moment(time, now)}
          </BodyText>
        </Row>
      )}
      {(time !== undefined || !radar.failed) && <RadarKey />}
    </MapFrame>
  );
};
