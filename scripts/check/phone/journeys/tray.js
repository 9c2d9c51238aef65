const assert = require('node:assert/strict');
const {
  hasShared,
  readShared,
} = require('../../../../__tests__/support/shared');
const {
  closeFor,
  firstRunWithNotifications,
  HOUR,
  MINUTE,
  notifiedWhileClosed,
  settle,
} = require('./steps');

const textsIn = (phone) =>
  phone
    .tray()
    .map(({ title, body }) => `${title}\n${body.replace(/<br>/g, '\n')}`)
    .sort();
const soundsOf = ({ notifications }) =>
  notifications.posts.splice(0).filter(({ sound }) => sound).length;

const cancelled = async (phone) => {
  await notifiedWhileClosed(phone);
  phone.lhmt.alerts = [];
  await closeFor(phone, HOUR);
  await phone.runBackgroundJob();
  assert.match(textsIn(phone).join(), /^Įspėjimas atšauktas: Vėjas\n/);
  assert.equal(soundsOf(phone), 1);
  await closeFor(phone, 12 * HOUR);
  if (phone.os === 'ios') await phone.runBackgroundJob();
  assert.deepEqual(textsIn(phone), []);
};

/** MeteoAlarm's copies of LHMT's messages, as rows of LHMT's own feed. */
const realRows = () =>
  readShared(
    'lhmt/captures/warnings/meteoalarm-2026-10-01_06.json'
  ).warnings.map(
    ({
      alert: {
        sent,
        info: [lt, en],
      },
    }) => {
      const both = (field) => ({ lt: lt[field], en: en[field] });
      return {
        sent: Date.parse(sent),
        phenomenon: en.event.toLowerCase().replace(/ /g, '-'),
        severity: lt.severity,
        areas: lt.area.map(({ areaDesc }) => areaDesc),
        from: Date.parse(lt.onset),
        to: Date.parse(lt.expires),
        headline: both('headline'),
        description: both('description'),
        instruction: both('instruction'),
      };
    }
  );

const october = (time) => Date.parse(`2026-10-0${time}:00+03:00`);
const fog = (text) => `Geltonas įspėjimas: Rūkas\n${text}`;
const wind = (text) => `Geltonas įspėjimas: Smarkus vėjas\n${text}`;
const gusts = (most) =>
  `Pietvakarių, vakarų vėjo gūsiai vietomis 15-${most} m/s.`;
const FIRST_FOG = fog('Vilnius: penktadienį 00:00–09:00\nKai kur rūkas.');
const COAST = 'Klaipėda: nuo pirmadienio 11:28 iki antradienio 09:00';
const LAST_FOG = fog('Vilnius: trečiadienį 00:30–08:00\nNaktį vietomis rūkas.');

// Each step is [day and time, sounds since the last step, ...the tray].
const STEPS = [
  ['1T11:00', 0],
  ['1T12:00', 1, FIRST_FOG],
  ['2T08:00', 0, FIRST_FOG],
  ['2T10:00', 0],
  ['2T11:00', 1, fog('Vilnius: šeštadienį 00:00–09:00\nVietomis rūkas.')],
  [
    '3T13:00',
    1,
    fog(
      'Mano vieta (Kaunas), Vilnius, Klaipėda, Telšiai: sekmadienį 00:00–10:00\nDaug kur rūkas.'
    ),
  ],
  ['4T12:00', 0],
  [
    '5T11:30',
    1,
    wind(
      `${COAST}. ${gusts(19)}\nTelšiai: pirmadienį 12:30–21:00. ${gusts(17)}`
    ),
  ],
  // The sea's warning has come, and Telšiai's has ended.
  ['5T22:00', 0, wind(`${COAST}\n${gusts(19)}`)],
  ['6T08:00', 0, wind(`${COAST}\n${gusts(19)}`)],
  ['6T10:00', 0],
  [
    '6T13:00',
    2,
    LAST_FOG,
    wind(`Telšiai: antradienį 12:35–18:00\n${gusts(18)}`),
  ],
  ['6T19:00', 0, LAST_FOG],
  ['7T09:00', 0],
];

const realWeek = async (phone) => {
  const { clock, lhmt } = phone;
  clock.set(october('1T10:00'));
  const app = await firstRunWithNotifications(phone);
  for (const code of ['vilnius', 'klaipeda', 'telsiai']) {
    await app.tap('open-search');
    await app.type('search-input', code);
    await app.tap(`search-result-${code}`);
    await settle(phone);
  }
  const rows = realRows();
  for (const [time, sounds, ...tray] of STEPS) {
    while (october(time) - clock.now() > MINUTE) {
      await closeFor(phone, Math.min(october(time) - clock.now(), 4 * HOUR));
      lhmt.alerts = rows.filter(({ sent }) => sent <= clock.now());
      assert.equal(await phone.runBackgroundJob(), 'finished');
    }
    assert.deepEqual(
      [time, soundsOf(phone), ...textsIn(phone)],
      [time, sounds, ...tray]
    );
  }
};

if (!hasShared)
  console.log('Skipped, as ../shared is absent: LHMT’s real messages');

module.exports = {
  'a cancelled warning reads as lifted, in silence, and then goes': cancelled,
  ...(hasShared && {
    'a week of LHMT’s real messages has the right sounds and a true tray':
      realWeek,
  }),
};
