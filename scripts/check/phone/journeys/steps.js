// What a user does, by test id.
const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

/** Long enough for requests, writes and transitions to end. */
const settle = (phone) => phone.clock.pass(3 * SECOND);

const firstRun = async (phone) => {
  const app = phone.open();
  await app.tap('use-my-location');
  await app.shows('current-temperature');
  await settle(phone);
  return app;
};

const firstRunWithNotifications = async (phone) => {
  const app = await firstRun(phone);
  await app.tap('tab-warnings');
  await app.tap('notify-toggle');
  await settle(phone);
  await app.tap('tab-home');
  return app;
};

const closeFor = async (phone, ms) => {
  phone.kill();
  await phone.clock.pass(ms);
};

/** For the county that the phone is in. */
const issueStorm = ({ lhmt, clock }, phenomenon = 'wind') =>
  lhmt.alerts.push({
    phenomenon,
    areas: ['Kauno apskritis'],
    from: clock.now(),
    to: clock.now() + 12 * HOUR,
  });

/** Leaves the app closed, with a storm's notification shown. Gives its id. */
const notifiedWhileClosed = async (phone) => {
  await firstRunWithNotifications(phone);
  await closeFor(phone, HOUR);
  issueStorm(phone);
  await phone.runBackgroundJob();
  await settle(phone);
  phone.kill();
  return [...phone.notifications.shown.keys()][0];
};

/** A scroll event of the hourly strip, with this column at its left edge. */
const stripScroll = (views, column) => {
  const { width } = views.find('hour').props;
  return [
    views.find('hourly-strip'),
    'topScroll',
    {
      contentOffset: { x: column * width, y: 0 },
      contentSize: { width: 48 * width, height: 100 },
      layoutMeasurement: { width: 390, height: 100 },
    },
  ];
};

const isSelected = (app, tab) =>
  app.views.find(tab).props.accessibilityState.selected;

module.exports = {
  closeFor,
  firstRun,
  firstRunWithNotifications,
  HOUR,
  isSelected,
  issueStorm,
  MINUTE,
  notifiedWhileClosed,
  settle,
  stripScroll,
};
