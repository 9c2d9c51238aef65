import { styled } from 'styled-components/native';
import { isOldForecast } from '@domain/weather/age';
import { useClock, useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { Icon } from '../common/Icon';
import { Caption } from '../common/text';
import { TouchableRow } from '../common/Touchable';

const Button = styled(TouchableRow)({ flexShrink: 1 });

interface Props {
  issuedAt: number;
  onRefresh(): void;
  testID: string;
}

/** When LHMT issued it. It also refreshes, for those who cannot pull. */
export const ForecastAge = ({ issuedAt, onRefresh, testID }: Props) => {
  const { t, moment } = useFormat();
  const tone = useClock((now) =>
    isOldForecast(issuedAt, now) ? 'alert' : 'secondary'
  );
  const text = t('common.updated', { time: moment(issuedAt, useHour()) });
  return (
    <Button
      testID={testID}
      aria-label={`${text}. ${t('common.refresh')}`}
      onPress={onRefresh}>
      <Caption $tone={tone} $flex="shrink">
        {text}
      </Caption>
      <Icon name="refresh" size={14} tone={tone} />
    </Button>
  );
};
