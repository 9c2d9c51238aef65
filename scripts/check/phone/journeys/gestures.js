const assert = require('node:assert/strict');
const { firstRun, settle, stripScroll } = require('./steps');

// The states of react-native-gesture-handler's State.ts.
const [UNDETERMINED, BEGAN, ACTIVE, END] = [0, 2, 4, 5];

/** One pan, sent to a handler of the top detector as RNGestureHandlerDetector does. */
const pan = async (phone, moved, handler = 0) => {
  const { views } = phone.app;
  const send = async (event, state, oldState) => {
    const detector = views
      .all()
      .findLast(({ type }) => type === 'RNGestureHandlerDetector');
    views.send(detector, event, {
      handlerTag: detector.props.handlerTags[handler],
      state,
      oldState,
      handlerData: { y: 0, absoluteY: 200, ...(state !== BEGAN && moved) },
    });
    await phone.clock.pass(20);
  };
  await send('topGestureHandlerStateChange', BEGAN, UNDETERMINED);
  await send('topGestureHandlerStateChange', ACTIVE, BEGAN);
  await send('topGestureHandlerEvent', ACTIVE);
  await send('topGestureHandlerStateChange', END, ACTIVE);
  await settle(phone);
};

const openPlacesWith = async (phone, ...towns) => {
  const app = await firstRun(phone);
  for (const town of towns) {
    await app.tap('open-search');
    await app.tap(`town-${town}`);
    await settle(phone);
  }
  await app.tap('open-places');
  await settle(phone);
  return app;
};

module.exports = {
  'a drag reorders the saved places': async (phone) => {
    const { views } = await openPlacesWith(phone, 'vilnius', 'alytus');
    const isRow = ({ props }) => /^place-(?!name)/.test(props.testID);
    for (const frame of views
      .all()
      .filter(({ children }) => children.some(isRow)))
      views.send(frame, 'topLayout', { layout: { height: 56 } });
    await pan(phone, { absoluteY: 270 }, 1);
    assert.deepEqual(
      views
        .all()
        .filter(isRow)
        .map(({ props }) => props.testID),
      ['place-alytus', 'place-vilnius']
    );
  },

  'a side swipe steps to the next day': async (phone) => {
    const app = await firstRun(phone);
    await app.tap('day-2027-01-07');
    const row = await app.shows('hour-row');
    for (const [event, pageX] of [
      ['Start', 300],
      ['Move', 260],
      ['Move', 150],
      ['End', 150],
    ]) {
      const touch = {
        identifier: 0,
        target: row.tag,
        pageX,
        pageY: 400,
        timestamp: phone.clock.now(),
      };
      const touches = event === 'End' ? [] : [touch];
      app.views.send(row, `topTouch${event}`, {
        ...touch,
        touches,
        changedTouches: [touch],
      });
      await phone.clock.pass(20);
    }
    assert.match(
      app.views.textOf(app.views.find('day-detail')),
      /Sausio 8 d\./
    );
  },

  'the strip is drawn two screens ahead of a scroll, to its last hour': async (
    phone
  ) => {
    const { views } = await firstRun(phone);
    const drawn = () =>
      views.all().filter(({ props }) => props.testID === 'hour');
    for (const [column, count] of [
      [0, 21],
      [10, 31],
      [42, 48],
    ]) {
      views.send(...stripScroll(views, column));
      await phone.clock.pass(20);
      assert.equal(drawn().length, count);
    }
  },

  'a swipe deletes a saved place': async (phone) => {
    const app = await openPlacesWith(phone, 'vilnius');
    await pan(phone, { translationX: -20 });
    assert.ok(app.views.find('place-vilnius'), 'a short swipe deleted it');
    await pan(phone, { translationX: -150 });
    assert.equal(app.views.find('place-vilnius'), undefined);
    await app.shows('toast');
  },

  'a station’s sheet opens, and a pull closes it': async (phone) => {
    const app = await firstRun(phone);
    await app.tap('tab-maps');
    await app.tap('map-roads');
    await settle(phone);
    app.views.send(await app.shows('map-page'), 'topMessage', {
      data: JSON.stringify({ type: 'pin', id: 'kauno-ams' }),
    });
    await settle(phone);
    assert.match(app.views.textOf(await app.shows('station-sheet')), /4,2°/);
    await pan(phone, { translationY: 120 });
    assert.equal(app.views.find('station-sheet'), undefined);
  },
};
