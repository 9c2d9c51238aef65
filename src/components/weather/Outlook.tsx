import { memo } from 'react';
import { Platform } from 'react-native';
import type { WeatherPoint } from '@domain/model';
import { outlookOf } from '@domain/outlook/outlook';
import type { Condition } from '@domain/weather/conditions';
import { outlookLines } from '@domain/wording/outlook';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { Stack } from '../common/layout';
import { BodyText } from '../common/text';

// Without a word joiner, a phone may end a line inside "m/s".
const SLASH = Platform.OS === 'web' ? '/' : '/\u2060';

interface Props {
  points: WeatherPoint[];
  observed: Condition | null;
}

export const Outlook = memo(({ points, observed }: Props) => {
  const now = useHour();
  const lines = outlookLines(
    outlookOf(points, now, observed),
    useFormat(),
    now
  );
  return (
    lines.length > 0 && (
      <Stack testID="outlook" $gap="xs">
        {lines.map((line, index) => (
          <BodyText key={index} $weight="bold" $align="center">
            {line.replace('/', SLASH)}
          </BodyText>
        ))}
      </Stack>
    )
  );
});
