import { TOUCH_TARGET } from '@assets/theme';
import type { MapMarker } from '@domain/mapMessages';
import type { Place } from '@domain/model';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useRadar } from '@hooks/useRadar';
import { BodyText } from '../common/text';
import { IconButton } from '../common/buttons';
import { Row } from '../common/layout';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { MapFrame, TOWN_LABELS } from './MapFrame';
import { RadarKey } from './RadarKey';
import { TimeSlider } from './TimeSlider';

export const RadarMap = ({ place }: { place: Place }) => {
  const { t, moment } = useFormat();
  const now = useHour();
  const radar = useRadar();
  const { time, stalledAt, playing } = radar;
  const { code, name, lat, lon } = place;
  const here: MapMarker = {
    id: code,
    kind: 'here',
    lat,
    lon,
    name,
    label: name,
  };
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
            $tone={stalledAt === undefined ? 'text' : 'alert'}>
            {moment(time, now)}
          </BodyText>
        </Row>
      )}
      {(time !== undefined || !radar.failed) && <RadarKey />}
    </MapFrame>
  );
};
