import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Station } from '@domain/model';
import { useFormat, useNow } from '@hooks/runtime';
import { useResource } from '@hooks/useResource';
import { useVisible } from '@hooks/useVisible';
import { Caption, Heading } from '../common/AppText';
import { IconButton } from '../common/buttons';
import { layout, Row, Stack } from '../common/layout';
import { ValueRow } from '../common/ListRow';
import { FailureNotice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';

const StationSheet = ({
  station,
  onClose,
}: {
  station: Station;
  onClose(): void;
}) => {
  const { t, temperature, moment } = useFormat();
  const { colours } = useTheme();
  const now = useNow();
  const visible = useVisible();
  const reading = useResource('roadReading', station.code);
  const { value, failure } = reading;
  const noData = t('common.noData');
  const degrees = (measured?: number | null) =>
    typeof measured === 'number' ? temperature(measured, 1) : noData;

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
      <BottomSheetScrollView
        style={[
          styles.sheet,
          { backgroundColor: colours.bar, borderColor: colours.mapBorder },
        ]}>
        <Stack
          testID="station-sheet"
          $gap={10}
          style={[layout.column, styles.content]}>
          <Row>
            <View style={layout.fill}>
              <Heading>{station.name}</Heading>
              <Caption>
                {t(
                  station.type === 'road'
                    ? 'maps.roadStation'
                    : 'maps.weatherStation'
                )}
              </Caption>
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <FailureNotice of={reading} />
          {value === undefined && !failure && <Skeleton height={114} />}
          {value !== undefined && (
            <>
              <ValueRow
                label={t('maps.surfaceTemp')}
                value={degrees(value?.surfaceTemp)}
              />
              <ValueRow
                label={t('maps.surface')}
                value={
                  value?.surfaceState
                    ? t(`maps.surfaces.${value.surfaceState}`)
                    : noData
                }
              />
              <ValueRow
                label={t('maps.airTemp')}
                value={degrees(value?.airTemp)}
              />
              <ValueRow
                label={t('maps.observedAt')}
                value={value ? moment(value.time, now) : noData}
              />
            </>
          )}
        </Stack>
      </BottomSheetScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  sheet: {
    borderTopWidth: 1,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  content: { paddingVertical: 16 },
});

export default StationSheet;
