import { useCallback, useMemo, useState } from 'react';
import { FlatList, type ViewToken } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACE } from '@assets/theme';
import { Chips } from '@components/common/Chips';
import { COLUMN, Hairline, Stack } from '@components/common/layout';
import { CardStatus } from '@components/common/CardStatus';
import { Screen } from '@components/common/Screen';
import { WaterRow } from '@components/water/WaterRow';
import { useFormat } from '@hooks/store';
import { useResource } from '@hooks/useResource';
import { byDistance } from '@utils/geo';
import { compareLithuanian } from '@utils/text';
import { withShownPlace } from './withShownPlace';

const ORDERS = ['byDistance', 'byName'] as const;
// Rows that only flash past ask for nothing.
const IN_VIEW = { minimumViewTime: 250, itemVisiblePercentThreshold: 1 };

const Head = styled(Stack)({ paddingVertical: SPACE.l });

export const WaterScreen = withShownPlace(({ watch: { place } }) => {
  const { t } = useFormat();
  const stations = useResource('waterStations', null);
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('byDistance');
  const [inView, setInView] = useState<string[]>([]);
  const onViewChange = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setInView(viewableItems.map(({ key }) => key)),
    []
  );
  const rows = useMemo(() => {
    const nearestFirst = byDistance(stations.value ?? [], place);
    return order === 'byName'
      ? nearestFirst.sort((a, b) => compareLithuanian(a.item.name, b.item.name))
      : nearestFirst;
  }, [stations.value, place, order]);

  return (
    <Screen title={t('water.title')}>
      <FlatList
        // A fresh list reports which rows are in view after a change of order.
        key={order}
        testID="water-list"
        data={rows}
        extraData={inView}
        keyExtractor={({ item }) => item.code}
        renderItem={({ item: { item, km } }) => (
          <WaterRow
            station={item}
            km={km}
            inView={inView.includes(item.code)}
          />
        )}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={onViewChange}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={
          <Head $gap="l">
            <Chips
              id="sort"
              values={ORDERS}
              chosen={order}
              labelOf={(each) => t(`water.${each}`)}
              onChoose={setOrder}
            />
            {!stations.value && <CardStatus of={stations} height={300} />}
          </Head>
        }
        contentContainerStyle={COLUMN}
      />
    </Screen>
  );
});
