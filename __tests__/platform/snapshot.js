export const OBSERVED = Date.parse('2027-01-06T14:00:00+02:00');
export const MIDNIGHT = Date.parse('2027-01-07T00:00:00+02:00');
export const HOUR = 3_600_000;

export const snapshot = {
  version: 1,
  placeName: 'Šiauliai',
  temperature: '−3°',
  conditionCode: 'snow',
  condition: 'Snow',
  symbol: 'snow',
  range: '−6° … −1°',
  rangeEndsAt: MIDNIGHT,
  time: '14:00',
  datedTime: '6 Jan 14:00',
  timeEndsAt: MIDNIGHT,
  oldAt: OBSERVED + 3 * HOUR,
};
