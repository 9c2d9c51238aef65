import { useCallback, useMemo, useState } from 'react';
import { FlatList, type ViewToken } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { Chips } from '@components/common/Chips';
import { COLUMN, Stack } from '@components/common/layout';
import { CardStatus } from '@components/common/CardStatus';
import { Screen } from '@components/common/Screen';
import { Caption } from '@components/common/text';
import { WaterRow } from '@components/water/WaterRow';
import { WATER_ORDERS, waterList, type WaterOrder } from '@domain/water';
import { placeName } from '@domain/wording/places';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { withShownPlace } from './withShownPlace';

// Rows that only flash past ask for nothing.
const IN_VIEW = { minimumViewTime: 250, itemVisiblePercentThreshold: 1 };

const FIRST_ROWS = 9;

const Head = styled(Stack)({ paddingTop: SPACE.l });

export const WaterScreen = withShownPlace(({ userPlace: { place } }) => {
  const format = useFormat();
  const { t } = format;
  const stations = useResource('waterStations', null);
  const [order, setOrder] = useState<WaterOrder>('byDistance');
  const [inView, setInView] = useState<string[]>([]);
  const onViewChange = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setInView(viewableItems.map(({ key }) => key)),
    []
  );
  const rows = useMemo(
    () => waterList(stations.value ?? [], place, order),
    [stations.value, place, order]
  );

  return (
    <Screen title={t('water.title')}>
      <FlatList
        // A fresh list reports which rows are in view after a change of order.
        key={order}
        testID="water-list"
        data={rows}
        extraData={inView}
        keyExtractor={({ station }) => station.code}
        renderItem={({ item, index }) => (
          <WaterRow
            entry={item}
            above={rows[index - 1]}
            inView={inView.includes(item.station.code)}
          />
        )}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={onViewChange}
        initialNumToRender={FIRST_ROWS}
        ListHeaderComponent={
          <Head $gap="m">
            <Chips
              id="sort"
              values={WATER_ORDERS}
              chosen={order}
              labelOf={(each) => t(`water.${each}`)}
              onChoose={setOrder}
            />
            <Caption>
              {t('water.distancesFrom', { place: placeName(place, format) })}
            </Caption>
            {!stations.value && <CardStatus of={stations} height={300} />}
          </Head>
        }
        contentContainerStyle={COLUMN}
      />
    </Screen>
  );
});
