import { OVERVIEW_TOWNS } from '@domain/places/overviewTowns';
import { overview } from '@domain/wording/overview';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useResources } from '@hooks/useResource';
import { lowest } from '@utils/numbers';
import { Caption } from '../common/text';
import { CardStatus } from '../common/CardStatus';
import { ForecastAge } from '../weather/ForecastAge';
import { MapFrame } from './MapFrame';

const CODES = OVERVIEW_TOWNS.map(({ code }) => code);

export const EuropeMap = () => {
  const format = useFormat();
  const forecasts = useResources('forecast', CODES);
  const { markers, note } = overview(
    OVERVIEW_TOWNS.map((town, index) => ({
      town,
      points: forecasts.resources[index]?.value?.points,
    })),
    format,
    useHour()
  );
  const issuedAt = lowest(
    forecasts.resources.map(({ value }) => value?.issuedAt)
  );
  return (
    <MapFrame base="europe" markers={markers}>
      <CardStatus of={forecasts} height={18} />
      <Caption testID="europe-note">
        {[note, format.t('maps.europeCover')].filter(Boolean).join(' ')}
      </Caption>
      {issuedAt && (
        <ForecastAge
          testID="europe-age"
          issuedAt={issuedAt}
          onRefresh={forecasts.refresh}
        />
      )}
    </MapFrame>
  );
};
