import { HOUR, MINUTE } from '@config/durations';
import { MY_LOCATION_CODE } from '@domain/places/userPlace';
import { located } from '@store/location/locationEvents';
import { settingsChanged } from '@store/settings/settingsSlice';
import { removePlace } from '@store/places/placeThunks';
import { delay } from '@utils/async';
import { createPhone, NOW, pass, town } from './app';

let phone;
let app;
const widget = () => phone.device.widgets.at(-1);
const chooseForWidget = (widgetPlaceCode) =>
  app.dispatch(settingsChanged({ widgetPlaceCode }));

beforeEach(async () => {
  phone = createPhone({ access: 'granted' });
  phone.lhmt.observed = (station) => (station === 'kauno-ams' ? 4.2 : -7);
  app = await phone.launch();
  await app.pick('vilnius', 'kaunas');
  app.dispatch(
    located({
      location: {
        place: town('klaipeda'),
        municipalities: ['LT021'],
        abroadKm: null,
        locatedAt: NOW,
      },
      wanted: false,
    })
  );
  await app.setNotifications(true);
  await pass();
});

describe('the background task', () => {
  test('warns and feeds the widget with no fix and no change to the user’s records', async () => {
    const before = phone.stored(':user:');
    phone.lhmt.alerts = [
      { areas: ['Klaipėdos apskritis'], from: NOW, to: NOW + HOUR },
    ];
    await (await phone.launch()).keepUpInBackground();

    expect(phone.device.notifications).toHaveLength(1);
    expect(widget()).toMatchObject({ placeName: 'Kaunas', temperature: '4°' });
    expect(phone.device.fixesTaken).toBe(0);
    expect(phone.stored(':user:')).toEqual({
      ...before,
      'live:user:seenStorms': expect.stringContaining('orange'),
    });
  });

  test('writes nothing and leaves the widget alone when the disk cannot be read', async () => {
    const before = phone.stored('');
    phone.platform.storage.getItem = () => Promise.reject(new Error('locked'));
    await (await phone.launch()).keepUpInBackground();
    expect(phone.stored('')).toEqual(before);
    expect(phone.device.widgets).toEqual([]);
  });

  test('does not end before its cache is written', async () => {
    const { setItem } = phone.platform.storage;
    phone.platform.storage.setItem = (key, text) =>
      delay(key.includes(':cache:') ? 2000 : 0).then(() => setItem(key, text));
    const run = app.keepUpInBackground().then(() => phone.stored(':cache:'));
    await pass(3000);
    expect(Object.keys(await run)).toContain('live:cache:warnings:all');
  });

  test('asks whatever the system says of the connection, and takes a reply for online', async () => {
    phone.device.stuckOffline = true;
    phone.lhmt.alerts = [{ areas: ['Lietuva'], from: NOW, to: NOW + HOUR }];
    await app.keepUpInBackground();
    expect(phone.device.notifications).toHaveLength(1);
    expect(widget().temperature).toBe('4°');
    expect(app.getState().device.online).toBe(true);
  });

  test.each([200, 500])(
    'checks warnings at each run, and weather that answers %d at every other',
    async (status) => {
      await app.keepUp();
      phone.lhmt.faults = { 'api.meteo.lt': { status } };
      phone.lhmt.requests = [];
      for (let run = 0; run < 8; run++) {
        await pass(15 * MINUTE);
        await (await phone.launch()).keepUpInBackground();
      }
      expect(
        ['list_JSON', 'long-term', 'kauno-ams'].map(
          (part) =>
            phone.lhmt.requests.filter((url) => url.includes(part)).length
        )
      ).toEqual([8, 4, 4]);
    }
  );

  test('offline, keeps the widget’s last weather and notes no failure', async () => {
    await app.keepUp();
    await pass(HOUR);
    phone.device.online = false;
    await (await phone.launch()).keepUpInBackground();
    expect(phone.stored(':failures')).toEqual({});
    expect(widget()).toMatchObject({ temperature: '4°', time: '12:00' });
  });

  test('asks for nothing before there is a place', async () => {
    phone = createPhone();
    await (await phone.launch()).keepUpInBackground();
    expect(phone.lhmt.requests).toEqual([]);
    expect(phone.device.widgets).toEqual([null]);
  });
});

describe('the widget', () => {
  test.each([
    [null, 'Kaunas', '4°'],
    ['vilnius', 'Vilnius', '−7°'],
    [MY_LOCATION_CODE, 'Klaipėda', '−7°'],
  ])('set to %s shows %s', async (code, placeName, temperature) => {
    chooseForWidget(code);
    await app.keepUp();
    expect(widget()).toMatchObject({ placeName, temperature });
  });

  test('falls back to Home’s place when its own is deleted', async () => {
    chooseForWidget('vilnius');
    app.dispatch(removePlace('vilnius'));
    await app.keepUp();
    expect(widget().placeName).toBe('Kaunas');
  });

  test('never gets a slow answer for the place chosen before', async () => {
    phone.lhmt.faults = { 'places/kaunas/': { delay: 8000 } };
    const slow = app.keepUp();
    await pass(100);
    chooseForWidget('vilnius');
    await app.keepUp();
    await pass(8000);
    await slow;
    expect(phone.device.widgets).toMatchObject([{ placeName: 'Vilnius' }]);
  });

  test('gets each new reading', async () => {
    await app.keepUp();
    phone.lhmt.observed = () => 9;
    await pass(50 * MINUTE);
    await app.keepUp();
    expect(widget()).toMatchObject({ temperature: '9°', time: '13:00' });
  });

  test('is written again after a failed write', async () => {
    jest
      .spyOn(phone.platform, 'publishWidget')
      .mockRejectedValueOnce(new Error('refused'));
    await app.keepUp();
    await app.keepUp();
    expect(phone.device.widgets).toMatchObject([{ placeName: 'Kaunas' }]);
  });
});
