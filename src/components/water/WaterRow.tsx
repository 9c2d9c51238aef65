import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { WaterEntry } from '@domain/water';
import { isOldObservation } from '@domain/weather/age';
import { failureReason } from '@domain/wording/failures';
import { stationName } from '@domain/wording/places';
import { useClock, useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { BodyText, Caption, Lead } from '../common/text';
import { TextButton } from '../common/buttons';
import { useRetry } from '../common/CardStatus';
import { SectionHead } from '../common/SectionHead';
import { Skeleton } from '../common/Skeleton';
import { ruledRow } from '../common/styles';

interface Props {
  entry: WaterEntry;
  /** What the row above has said, a heading or a failure, is not said again. */
  above: WaterEntry | undefined;
  /** Each reading is a request, so only rows in view ask for theirs. */
  inView: boolean;
}

const GroupHead = styled.View({ paddingTop: SPACE.m });
const Line = styled.View(({ theme }) => ({
  ...ruledRow(theme, 64),
  justifyContent: 'flex-end',
  columnGap: SPACE.s,
}));
const Name = styled.View(({ theme }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 130 * theme.fontScale,
}));
const OWN_LINE = { width: '100%' } as const;

export const WaterRow = memo(({ entry, above, inView }: Props) => {
  const { station, km, group } = entry;
  const format = useFormat();
  const { t, temperature, moment, distance } = format;
  const now = useHour();
  const reading = useResource('waterReading', station.code, inView);
  const { value, failure, loading } = reading;
  const retry = useRetry(reading);
  const told = useResource('waterReading', above?.station.code ?? '', false);
  const reason = useClock((minute) =>
    failure && failure.kind !== told.failure?.kind
      ? failureReason(failure, format, minute)
      : null
  );
  const site = stationName(station, format);

  return (
    <>
      {group !== above?.group && (
        <GroupHead>
          <SectionHead title={t(`water.${group}`)} />
        </GroupHead>
      )}
      <Line testID={`water-${station.code}`}>
        <Name accessible>
          <BodyText $weight="bold">{station.waterBody || site}</BodyText>
          <Caption>
            {[station.waterBody && site, distance(km)]
              .filter(Boolean)
              .join(' · ')}
          </Caption>
        </Name>
        {value && (
          <View accessible>
            <Lead
              $weight="medium"
              $align="right"
              $tone={isOldObservation(value.time, now) ? 'old' : 'title'}>
              {temperature(value.waterTemp, 1)}
            </Lead>
            <Caption $align="right">{moment(value.time, now)}</Caption>
          </View>
        )}
        {value === null && <Caption>{t('common.noData')}</Caption>}
        {loading && inView && <Skeleton height={36} width={56} />}
        {failure && <TextButton {...retry} />}
        {reason && (
          <Caption style={OWN_LINE} $tone="alert">
            {reason}
          </Caption>
        )}
      </Line>
    </>
  );
});
