// The store on a fake phone and a fake provider, without any screen.
import axios from 'axios';
import { municipalityOf } from '@domain/places/municipalities';
import { readDevice } from '@store/device/deviceThunks';
import { located } from '@store/location/locationEvents';
import { setNotifications } from '@store/notifications/notificationThunks';
import { pickPlace } from '@store/places/placeThunks';
import { syncRecords } from '@store/records/recordThunks';
import { selectResource } from '@store/resources/resourceApi';
import { loadResource, refreshResource } from '@store/resources/resourceThunks';
import { startRuntime } from '@store/runtime';
import { keepUp } from '@store/upkeep';
import seats from '@assets/data/seats.json';
import { adapterFor, createFakeLhmt } from '../support/fakeLhmt';
import { createFakePlatform } from '../support/fakePlatform';

/** Wednesday, 12:20 in Vilnius. */
export const NOW = Date.parse('2027-01-06T10:20:00Z');

export const town = (code) => ({
  ...seats.find((seat) => seat.code === code),
  countryCode: 'LT',
});

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A new phone at `NOW`. `launch` starts the app on it, as often as wanted. */
export const createPhone = (options) => {
  jest.useFakeTimers({ now: NOW });
  const lhmt = createFakeLhmt();
  const { platform, device } = createFakePlatform(options);
  axios.defaults.adapter = adapterFor(lhmt, device);

  const launch = async () => {
    const runtime = startRuntime(platform);
    const { dispatch, getState } = runtime.store;
    await runtime.ready;
    await dispatch(readDevice());
    const refresh = (kind, arg = null, force = false) =>
      dispatch(refreshResource(kind, arg, force));
    return {
      ...runtime,
      dispatch,
      getState,
      refresh,
      keepUp: () => dispatch(keepUp()),
      wake: () => dispatch(readDevice()),
      /** A check of warnings alone, with its record saved. */
      poll: async () => {
        await dispatch((_, __, { push }) => push.poll());
        await dispatch(syncRecords());
      },
      syncRecords: () => dispatch(syncRecords()),
      setNotifications: (on) => dispatch(setNotifications(on)),
      resource: (kind, arg = null) => selectResource(getState(), kind, arg),
      savedCodes: () => getState().places.saved.map(({ place }) => place.code),
      placeList: () => dispatch(loadResource('places', null)),
      pick: async (...codes) => {
        codes.forEach((code) => dispatch(pickPlace(town(code), code)));
        await pass();
      },
      /** Puts "My location" in the first town, beside the others' municipalities. */
      moveTo: (...codes) => {
        const location = {
          place: town(codes[0]),
          municipalities: codes.map((code) => municipalityOf(town(code)).code),
          abroadKm: null,
          locatedAt: Date.now(),
        };
        dispatch(located({ location, wanted: false }));
      },
      /** What Home and the upkeep beside it ask for. */
      openHome: (code) =>
        Promise.all([
          refresh('forecast', code),
          refresh('readings', town(code)),
          refresh('warnings'),
          dispatch(keepUp()),
        ]),
    };
  };

  const stored = (part) =>
    Object.fromEntries([...device.disk].filter(([key]) => key.includes(part)));

  return { lhmt, platform, device, launch, stored };
};
