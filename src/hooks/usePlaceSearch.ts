import { useEffect, useMemo } from 'react';
import { prepareSearch, searchPlaces } from '@domain/search/searchPlaces';
import { useAfterFirstFrame } from './firstFrame';
import { useAppSelector } from './store';
import { useResource } from './useResource';

/** The list is read and indexed once the field is on screen, ahead of the first letters. */
export const usePlaceSearch = (query: string) => {
  const list = useResource('places', null, useAfterFirstFrame());
  const places = list.value;
  const near = useAppSelector((state) => state.myLocation.last?.place);
  useEffect(() => {
    const timer = setTimeout(() => places && prepareSearch(places));
    return () => clearTimeout(timer);
  }, [places]);
  const results = useMemo(
    () => (places ? searchPlaces(places, query, near) : []),
    [places, query, near]
  );
  return { list, results };
};
