// The real store, mapper and records against a generator that knows the truth.
import fc from 'fast-check';
import { userPlaceOf } from '@domain/places/userPlace';
import { verdictOn } from '@domain/warnings/verdict';
import { clearCache } from '@store/resources/resourceThunks';
import { selectCheck } from '@store/warnings/selectors';
import { createPhone, town } from './app';
import { createWeather, PHENOMENA, PLACES } from './stormHistories';

const HISTORIES = 1000;
const CHECKS = 8;
const MINUTES_BETWEEN = [10, 25, 45, 100, 130, 200, 420];

const toldIn = ({ title, body }) => {
  const phenomenon = PHENOMENA.find((name) =>
    title.toLowerCase().includes(name)
  );
  return PLACES.filter(({ name }) => body.includes(name)).map(
    ({ name }) => `${name} ${phenomenon}`
  );
};

const live = async (seed) => {
  const numbers = fc.sample(fc.nat(9999), {
    seed,
    numRuns: 997,
    unbiased: true,
  });
  let drawn = 0;
  const random = () => numbers[drawn++ % numbers.length] / 10_000;
  const weatherAt = createWeather(random);
  const { lhmt, device, launch } = createPhone();
  let app = await launch();
  await app.pick(...PLACES.map(({ code }) => code));
  await app.setNotifications(true);

  let told = 0;
  for (let check = 0; check < CHECKS; check++) {
    const minutes =
      MINUTES_BETWEEN[Math.floor(random() * MINUTES_BETWEEN.length)];
    jest.setSystemTime(Date.now() + minutes * 60_000);
    const { alerts, owed, warned } = weatherAt(Date.now());
    lhmt.alerts = alerts;
    device.notifications = [];
    if (random() < 0.4) app = await launch();
    if (random() < 0.1) await app.dispatch(clearCache());

    const cleared = () =>
      PLACES.map(({ code }) => code).filter(
        (code) =>
          verdictOn(
            selectCheck(app.getState()),
            [userPlaceOf(town(code))],
            Date.now()
          ).state === 'clear'
      );
    await app.wake();
    const clearedBefore = cleared();
    await app.poll();
    expect({
      seed,
      check,
      clearedBefore,
      told: device.notifications.flatMap(toldIn).sort(),
      cleared: cleared(),
    }).toEqual({
      seed,
      check,
      clearedBefore: [],
      told: owed,
      cleared: PLACES.map(({ code }) => code).filter(
        (code) => !warned.has(code)
      ),
    });
    told += owed.length;
  }
  jest.clearAllTimers();
  return told;
};

const BATCH = 100;
test.each(
  Array.from({ length: HISTORIES / BATCH }, (_, index) => index * BATCH)
)(
  `no storm is missed or told twice, and no all-clear is unearned, in ${BATCH} histories from seed %d`,
  async (first) => {
    let told = 0;
    for (let seed = first; seed < first + BATCH; seed++)
      told += await live(seed);
    expect(told).toBeGreaterThan(5 * BATCH);
  }
);
