import { randomLcg } from 'd3-random';
import { runCommand, SetupError } from '../../backend/utils/setupError.js';
import { devDatabaseUrl } from '../backend/database.js';
import { openRealMapOrSketch } from '../backend/devMap.js';
import { figuresOf, printFigures, printRatios, RESERVATION_COLUMNS } from './figures.js';
import { LOADS, SHAPES } from './inventedDemand.js';
import { readOptions } from './options.js';
import { withProgress } from './progress.js';
import { RULES } from './rules.js';
import { inventedScenario, pastScenario } from './scenarios.js';
import { playDayOnServer } from './serverDay.js';
import { playDay, scriptDay, withReservations } from './virtualDay.js';

function openScenario(map, { day, load, shape, scale, hours, ...flags }) {
  if (day) return pastScenario(map, { day, databaseUrl: devDatabaseUrl(process.env) });
  return inventedScenario(map, {
    perHour: LOADS[load].slice(0, hours).map((rate) => rate * scale),
    shape: SHAPES[shape],
    // The server starts on a new database, so the planner beside it gets no history either.
    hasHistory: !flags['no-history'] && !flags['on-server'],
  });
}

runCommand(async () => {
  const options = readOptions(process.argv.slice(2));
  const { cars: fleetSizes, day, load, shape, runs, seed } = options;
  const map = await openRealMapOrSketch(process.env);
  const { town, bookingsOf, demandAt } = await openScenario(map, options);

  const random = randomLcg(seed);
  const mostCars = Math.max(...fleetSizes);
  const scripts = Array.from({ length: runs }, () =>
    scriptDay({ town, bookings: bookingsOf(random), mostCars, random }),
  );
  const booked = scripts.flatMap(({ bookings }) => bookings).length;
  if (booked === 0) throw new SetupError('No one booked. Raise --scale, --hours or --runs.');
  const source = day ?? `invented demand (${load}, ${shape})`;
  console.log(`${Math.round(booked / runs)} bookings a run, from ${source}`);

  const rules = Object.entries(RULES).map(([name, createRule]) => ({
    name,
    play: (run) => playDay({ ...run, town, rule: createRule(town, demandAt) }),
  }));
  const server = { name: 'Real server', play: (run) => playDayOnServer({ ...run, map }) };

  async function playAll(players, scriptedDays, fleetSize) {
    const rows = new Map();
    for (const { name, play } of players) {
      const days = [];
      await withProgress(name, booked, async (onBooking) => {
        for (const script of scriptedDays) days.push(await play({ script, fleetSize, onBooking }));
      });
      rows.set(name, figuresOf(days));
    }
    return rows;
  }

  const reserved = scripts.map((script) => withReservations(script, options.ahead));
  const isAnyReserved = reserved.some(({ bookings }) =>
    bookings.some((each) => each.isReservation),
  );

  for (const fleetSize of fleetSizes) {
    const rows = await playAll(
      options['on-server'] ? [...rules, server] : rules,
      scripts,
      fleetSize,
    );
    printFigures(`Cars: ${fleetSize}`, rows);
    printRatios('Planner ÷ oldest', rows.get('Planner'), rows.get('Oldest ride first'));
    if (!isAnyReserved) continue;

    const rowsAhead = [...(await playAll(rules, reserved, fleetSize))].map(([name, figures]) => [
      name,
      { ...figures, servedChange: figures.served / rows.get(name).served - 1 },
    ]);
    printFigures(
      `${Math.round(options.ahead * 100)}% booked ahead`,
      rowsAhead,
      RESERVATION_COLUMNS,
    );
  }
});
