import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { prepareSearch, searchPlaces } from '@domain/search/searchPlaces';
import { useAfterFirstFrame } from './firstFrame';
import { useAppSelector } from './store';
import { useResource } from './useResource';

// Most letters of a name change no result, and then the list is not drawn again.
const search = lruMemoize(searchPlaces, { resultEqualityCheck: shallowEqual });

/** The list is read and indexed once the field is on screen, ahead of the first letters. */
export const usePlaceSearch = (query: string) => {
  const list = useResource('places', null, useAfterFirstFrame());
  const places = list.value;
  const near = useAppSelector((state) => state.myLocation.last?.place);
  useEffect(() => {
    const timer = setTimeout(() => places && prepareSearch(places));
    return () => clearTimeout(timer);
  }, [places]);
  return { list, results: search(places ?? [], query, near) };
};
