import { useState } from 'react';

/** The spinner shows for a pull only, not for refreshes that run by themselves. */
export const usePullToRefresh = (refresh: () => Promise<unknown>) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refresh().then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
};
