import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { styled } from 'styled-components/native';
import { RADIUS, SPACE } from '@assets/theme';
import type { Station } from '@domain/model';
import { stationFacts } from '@domain/wording/roads';
import { useHour } from '@hooks/clock';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { useVisible } from '@hooks/useVisible';
import { Caption, Heading } from '../common/text';
import { IconButton } from '../common/buttons';
import { Fill, Row, Sections } from '../common/layout';
import { ValueRow } from '../common/ListRow';
import { CardStatus } from '../common/CardStatus';

const Sheet = styled(BottomSheetScrollView)(({ theme: { colours } }) => ({
  borderTopWidth: 1,
  borderTopLeftRadius: RADIUS.card,
  borderTopRightRadius: RADIUS.card,
  borderTopColor: colours.mapBorder,
  backgroundColor: colours.bar,
}));
const Content = styled(Sections)({ gap: SPACE.m });

const StationSheet = ({
  station,
  onClose,
}: {
  station: Station;
  onClose(): void;
}) => {
  const format = useFormat();
  const { t } = format;
  const now = useHour();
  const visible = useVisible();
  const reading = useResource('roadReading', station.code);

  useEffect(() => {
    if (!visible || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [visible, onClose]);

  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      // Otherwise a screen reader meets the sheet as one unnamed control.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}>
      <Sheet>
        <Content testID="station-sheet">
          <Row>
            <Fill>
              <Heading>{station.name}</Heading>
              <Caption>
                {t(
                  station.type === 'road'
                    ? 'maps.roadStation'
                    : 'maps.weatherStation'
                )}
              </Caption>
            </Fill>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <CardStatus of={reading} height={114} />
          {reading.value !== undefined &&
            stationFacts(station, reading.value, format, now).map((fact) => (
              <ValueRow key={fact.label} {...fact} />
            ))}
        </Content>
      </Sheet>
    </BottomSheet>
  );
};

export default StationSheet;
