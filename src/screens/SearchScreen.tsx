import { Screen } from '@components/common/Screen';
import { PlaceFinder } from '@components/search/PlaceFinder';
import { useFormat } from '@hooks/store';

export const SearchScreen = ({ first = false }: { first?: boolean }) => (
  <Screen title={useFormat().t('search.title')} root={first}>
    <PlaceFinder first={first} />
  </Screen>
);

export const FirstSearchScreen = () => <SearchScreen first />;
