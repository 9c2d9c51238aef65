import type { Station } from '@domain/model';
import { stationName } from '@domain/wording/places';
import { stationFacts } from '@domain/wording/roads';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { IconButton } from '../common/buttons';
import { CardStatus } from '../common/CardStatus';
import { Row } from '../common/layout';
import { ValueRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Heading } from '../common/text';

interface Props {
  station: Station;
  onClose(): void;
}

export const StationSheet = ({ station, onClose }: Props) => {
  const format = useFormat();
  const { t } = format;
  const now = useHour();
  const reading = useResource('roadReading', station.code);
  return (
    <Sheet testID="station-sheet" onClose={onClose}>
      <Row>
        <Heading $flex="fill">{stationName(station, format)}</Heading>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <CardStatus of={reading} height={114} />
      {reading.value !== undefined &&
        stationFacts(station, reading.value, format, now).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
    </Sheet>
  );
};
