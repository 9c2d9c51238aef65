// What the English outlook must and must not say of 48 hourly columns.
// It shares no code with the rule, and reads only the words.
const VILNIUS = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Vilnius',
  weekday: 'long',
  hour: '2-digit',
  minute: '2-digit',
});
const whole = (value) =>
  value === null ? null : Math.sign(value) * Math.round(Math.abs(value));
const minus = (degrees) => `${degrees}°`.replace('-', '−');

/** Lists of column numbers, each within three of the one before. */
const runs = (columns, has) => {
  const found = [];
  columns.forEach((column, index) => {
    if (!has(column)) return;
    if (index - found.at(-1)?.at(-1) <= 3) found.at(-1).push(index);
    else found.push([index]);
  });
  return found.filter(([first]) => first <= 24);
};

/** The names of the faults in `text`. */
export const faultsIn = (text, columns) => {
  const said = text.replace(/\s/g, ' ').toLowerCase();
  const faults = [];
  const check = (name, holds) => holds || faults.push(name);
  const says = (pattern) => new RegExp(pattern).test(said);
  const local = (time) => VILNIUS.format(time).toLowerCase().split(/,? /);
  const [today] = local(columns[0].time);
  const tomorrow = [12, 24, 30]
    .map((index) => local(columns[index].time)[0])
    .find((day) => day !== today);
  const at = (index) => {
    const [day, clock] = local(columns[index].time);
    if (day === today || (day === tomorrow && clock === '00:00'))
      return `${clock}(?! tomorrow)`;
    return `${clock} ${day === tomorrow ? 'tomorrow' : day}`;
  };
  const timing = (run, lastInSight) => {
    if (run[0] > 0) return `from ${at(run[0])}`;
    if (run.at(-1) === 0) return 'now';
    return run.at(-1) >= lastInSight
      ? 'continuing'
      : `(until|ending by) ${at(run.at(-1))}`;
  };
  const coded = (pattern) => (column) => pattern.test(column.conditionCode);
  const mm = (run) =>
    Math.round(
      run.reduce((sum, index) => sum + columns[index].precip * 10, 0)
    ) / 10;

  const spells = runs(
    columns,
    (column) =>
      column.precip > 0 || coded(/rain|sleet|snow|hail|storms/)(column)
  );
  const inSpells = (pattern) =>
    spells.flat().some((index) => coded(pattern)(columns[index]));
  const isIcy = (spell) =>
    spell.some((index) => coded(/freezing/)(columns[index]));
  const largest = spells.find((spell) =>
    spells.every((other) => mm(other) <= mm(spell))
  );
  const amounts = [...said.matchAll(/(\d+) mm/g)].map(([, figure]) =>
    Number(figure)
  );
  check(
    'amount',
    amounts.join() ===
      (largest && mm(largest) >= 1 ? `${Math.round(mm(largest))}` : '')
  );
  if (largest && !isIcy(largest))
    check(
      'largest spell',
      says(`${timing(largest, 47)}${mm(largest) >= 1 ? '[^;]* mm' : ''}`)
    );
  const next = spells[spells.indexOf(largest) + 1];
  for (const spell of [spells[0], next].filter(
    (each) => each?.[0] > 0 && !isIcy(each)
  ))
    check('other spell', says(timing(spell)));
  const day = columns.slice(0, 25);
  const isDry =
    !largest &&
    !day.some((each) => each.precip === null || coded(/thunder/)(each));
  check('dry', says('dry') === isDry);
  if (inSpells(/snow/)) check('snow', says('snow'));
  check('sleet', says('sleet') === inSpells(/sleet/));
  for (const name of ['freezing rain', 'thunder', 'hail']) {
    const [run] = runs(columns, coded(new RegExp(name.replace(' ', '-'))));
    check(name, run ? says(`${name} ${timing(run, 24)}`) : !says(name));
  }

  const degrees = day.map(({ airTemp }) => whole(airTemp));
  const known = degrees.filter((value) => value !== null);
  const low = Math.min(...known);
  let [freeze, thaw, frozen] = [null, null, known[0] < 0];
  degrees.forEach((value, index) => {
    if (!frozen && value < 0) [frozen, freeze] = [true, freeze ?? index];
    if (frozen && value > 0) [frozen, thaw] = [false, thaw ?? index];
  });
  check(
    'freeze',
    freeze ? says(`below zero from ${at(freeze)}`) : !says('below zero')
  );
  check('thaw', thaw ? says(`thaw from ${at(thaw)}`) : !says('thaw'));
  const lows = [];
  const beforeThaw = Math.min(...degrees.slice(0, thaw ?? 25));
  if (known[0] < 0 && known[0] - beforeThaw >= 3)
    lows.push(
      `down to ${minus(beforeThaw)} by ${at(degrees.indexOf(beforeThaw))}`
    );
  if (freeze) lows.push(`down to ${minus(Math.min(...degrees.slice(freeze)))}`);
  if (low === 0 && degrees[0] !== 0)
    lows.push(`down to 0° by ${at(degrees.indexOf(0))}`);
  check('low', lows.every(says) && (low !== 0 || says(' 0°')));
  check('invented cooling', said.split('down to').length - 1 <= lows.length);

  const [gale] = runs(columns, ({ windGust }) => whole(windGust) >= 15);
  const peak = Math.max(...day.map(({ windGust }) => whole(windGust)));
  check(
    'gale',
    gale ? says(`gusts ${timing(gale, 24)}.*up to ${peak} m/s`) : !says('gusts')
  );
  return faults;
};
