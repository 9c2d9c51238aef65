import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes Places and Search, which open from Home alone. */
export const useGoHome = () => {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.dispatch(StackActions.popToTop()),
    [navigation]
  );
};
