import type { MapMarker } from '@domain/mapMessages';
import { OVERVIEW_TOWNS } from '@domain/places/overviewTowns';
import { currentStep } from '@domain/weather/steps';
import { sentence, spokenPrecip } from '@domain/wording/spoken';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useResources } from '@hooks/useResource';
import { clockTime, startOfHour } from '@utils/clock';
import { Caption } from '../common/text';
import { CardStatus } from '../common/CardStatus';
import { MapFrame } from './MapFrame';

const CODES = OVERVIEW_TOWNS.map(({ code }) => code);

export const EuropeMap = () => {
  const format = useFormat();
  const now = useHour();
  const forecasts = useResources('forecast', CODES);
  const { resources } = forecasts;

  const markers = OVERVIEW_TOWNS.map(
    ({ code, name, lat, lon }, index): MapMarker => {
      const step = currentStep(resources[index]?.value?.points ?? [], now);
      const rain = step?.precip ? [format.precip(step.precip)] : [];
      return {
        id: code,
        kind: 'weather',
        lat,
        lon,
        lines: [format.temperature(step?.airTemp), ...rain, name],
        label: sentence([
          name,
          format.spokenTemperature(step?.airTemp),
          spokenPrecip(step?.precip, format),
        ]),
      };
    }
  );
  return (
    <MapFrame base="europe" markers={markers}>
      <CardStatus of={forecasts} />
      <Caption maxFontSizeMultiplier={1.4}>
        {format.t('maps.europeNote', { time: clockTime(startOfHour(now)) })}
      </Caption>
    </MapFrame>
  );
};
