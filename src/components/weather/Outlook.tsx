import { memo } from 'react';
import type { WeatherPoint } from '@domain/model';
import { outlookOf } from '@domain/weather/outlook';
import { outlookText } from '@domain/wording/outlook';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { BodyText } from '../common/text';

export const Outlook = memo(({ points }: { points: WeatherPoint[] }) => {
  const now = useHour();
  const text = outlookText(outlookOf(points, now), useFormat(), now);
  return (
    text !== '' && (
      <BodyText testID="outlook" $weight="bold" $align="center">
        {text}
      </BodyText>
    )
  );
});
