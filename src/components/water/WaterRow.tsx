import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import type { WaterStation } from '@domain/model';
import { isOldObservation } from '@domain/weather/age';
import { MISSING } from '@domain/wording/formatter';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { BodyText, Caption, Lead } from '../common/text';
import { TextButton } from '../common/buttons';
import { useRetry } from '../common/CardStatus';
import { Row } from '../common/layout';
import { Skeleton } from '../common/Skeleton';

interface Props {
  station: WaterStation;
  km: number;
  /** Each reading is a request, so only rows in view ask for theirs. */
  inView: boolean;
}

const Line = styled(Row)({
  minHeight: 64,
  paddingVertical: SPACE.s,
  justifyContent: 'flex-end',
});
const Name = styled.View({ flexGrow: 1, flexShrink: 1, flexBasis: 150 });

export const WaterRow = memo(({ station, km, inView }: Props) => {
  const { t, temperature, moment, distance } = useFormat();
  const now = useHour();
  const reading = useResource('waterReading', station.code, inView);
  const { value, failure, loading } = reading;
  const retry = useRetry(reading);
  return (
    <Line $wrap testID={`water-${station.code}`}>
      <Name accessible>
        <BodyText $weight="bold">{station.name}</BodyText>
        <Caption>{`${station.waterBody} · ${distance(km)}`}</Caption>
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
      {loading &&
        (inView ? (
          <Skeleton height={36} width={56} />
        ) : (
          <Caption>{MISSING}</Caption>
        ))}
      {failure && <TextButton {...retry} />}
    </Line>
  );
});
