import { useCallback, useMemo, useState } from 'react';
import { FlatList, type ViewToken } from 'react-native';
import { Chips } from '@components/common/Chips';
import { Hairline, layout, Stack } from '@components/common/layout';
import { FailureNotice } from '@components/common/Notice';
import { Screen } from '@components/common/Screen';
import { Skeleton } from '@components/common/Skeleton';
import { WaterRow } from '@components/water/WaterRow';
import { useText } from '@hooks/runtime';
import { useResource } from '@hooks/useResource';
import { byDistance } from '@utils/geo';
import { compareLithuanian } from '@utils/text';
import { withShownPlace } from './withShownPlace';

const ORDERS = ['byDistance', 'byName'] as const;
// Rows that only flash past ask for nothing.
const IN_VIEW = { minimumViewTime: 250, itemVisiblePercentThreshold: 1 };

export const WaterScreen = withShownPlace(({ watch: { place } }) => {
  const t = useText();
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
          <Stack style={layout.sections}>
            <Chips
              id="sort"
              values={ORDERS}
              chosen={order}
              labelOf={(each) => t(`water.${each}`)}
              onChoose={setOrder}
            />
            {!stations.value &&
              (stations.failure ? (
                <FailureNotice of={stations} />
              ) : (
                <Skeleton height={300} />
              ))}
          </Stack>
        }
        contentContainerStyle={layout.column}
      />
    </Screen>
  );
});
