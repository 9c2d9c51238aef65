import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes every screen above Home. */
export const useGoHome = () => {
  const navigation = useNavigation();
  return useCallback(
    () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Weather', params: { screen: 'Home', pop: true } },
        { pop: true }
      ),
    [navigation]
  );
};
