const assert = require('node:assert/strict');
const { firstRun, settle } = require('./steps');

// The states of react-native-gesture-handler's State.ts.
const [UNDETERMINED, BEGAN, ACTIVE, END] = [0, 2, 4, 5];

/** One pan, sent to the top detector's first handler as RNGestureHandlerDetector does. */
const pan = async (phone, translation) => {
  const { views } = phone.app;
  const send = async (event, state, oldState) => {
    const detector = views
      .all()
      .findLast(({ type }) => type === 'RNGestureHandlerDetector');
    views.send(detector, event, {
      handlerTag: detector.props.handlerTags[0],
      state,
      oldState,
      handlerData: { y: 0, absoluteY: 200, ...translation },
    });
    await phone.clock.pass(20);
  };
  await send('topGestureHandlerStateChange', BEGAN, UNDETERMINED);
  await send('topGestureHandlerStateChange', ACTIVE, BEGAN);
  await send('topGestureHandlerEvent', ACTIVE);
  await send('topGestureHandlerStateChange', END, ACTIVE);
  await settle(phone);
};

module.exports = {
  'a swipe deletes a saved place': async (phone) => {
    const app = await firstRun(phone);
    await app.tap('open-search');
    await app.tap('town-vilnius');
    await settle(phone);
    await app.tap('open-places');
    await app.shows('place-vilnius');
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
