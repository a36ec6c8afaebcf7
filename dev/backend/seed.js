import { localDay, plusDays } from '@tyari/common/cityTime.js';
import { DAY } from '@tyari/common/limits.js';
import { createBackend } from '../../backend/app.js';
import { SYSTEM } from '../../backend/services/rides/moveRide.js';
import { earlier } from '../../backend/utils/clock.js';
import {
  DRIVER_LOGIN,
  LEAVER,
  LIMITED_OPS_LOGINS,
  OPS_LOGIN,
  SAMPLE_RIDERS,
  SIMULATED_DRIVERS,
  TRAINEE,
} from './accounts.js';
import { peopleAdder } from './people.js';
import { reserveSampleRides } from './sampleReservations.js';
import { driveSampleRides, SAMPLE_DAYS } from './sampleRides.js';
import { UNFINISHED_SEED } from './seedCheck.js';
import { createStandingClock } from './standingClock.js';

const SAMPLE_NOTICE = {
  audience: 'drivers',
  en: 'Kwattaweg is flooded. Take another way.',
  nl: 'De Kwattaweg staat blank. Neem een andere route.',
  minutes: 120,
};

const SAMPLE_PLACE = {
  name: 'Tyari Depot',
  otherNames: ['Tyari garage'],
  lat: 5.8249,
  lng: -55.1539,
};

async function addPeople(db, createdAt) {
  const { addUser, addDriver } = peopleAdder(db, createdAt);
  for (const login of LIMITED_OPS_LOGINS) await addUser('ops', login);
  await (await addDriver(LEAVER)).update({ deletionRequestedAt: createdAt });
  await db.Driver.update({ trainedOn: null }, { where: { userId: (await addDriver(TRAINEE)).id } });
  return {
    ops: await addUser('ops', OPS_LOGIN),
    drivers: await Promise.all([...SIMULATED_DRIVERS, DRIVER_LOGIN].map(addDriver)),
    riders: await Promise.all(SAMPLE_RIDERS.map((rider) => addUser('rider', rider))),
  };
}

async function openRiderCases(services, { ops, riders }) {
  const [regular, leaver] = [riders[0], riders.at(-1)];
  await services.riders.addNote(ops, {
    id: regular.id,
    text: 'Travels with a folding wheelchair.',
  });
  await services.riders.block(ops, { id: leaver.id, reason: 'Shouted at two of our drivers.' });
  await services.accounts.requestDeletion(leaver);
}

/** Replaces all users and rides with test logins and the few days of rides that lead up to now. */
export async function seed(parts, days = SAMPLE_DAYS) {
  const until = parts.clock.now();
  const clock = createStandingClock(earlier(until, days * DAY));
  const { db, services, stop } = createBackend({ ...parts, clock });
  try {
    console.log('Adding test logins and a few days of rides…');
    await db.sequelize.query(`
      CREATE TABLE IF NOT EXISTS ${UNFINISHED_SEED} ();
      TRUNCATE users, vehicles, place_edits, track_points CASCADE;
      UPDATE receipt_counter SET last_number = 0, last_credit_note = 0`);
    await db.Settings.update(
      { dispatchPhone: '+597400000', companyAddress: 'Waterkant 1, Paramaribo' },
      { where: {} },
    );
    const people = await addPeople(db, clock.now());
    await driveSampleRides({ services, clock, until, ...people });
    clock.advance(until - clock.now());
    await reserveSampleRides(services, people.riders, clock.now());
    await openRiderCases(services, people);
    const [from, to] = [3, 7].map((days) => plusDays(localDay(until), days));
    await services.drivers.addAbsence(people.ops, { id: people.drivers[0].id, from, to });
    await services.placeEdits.create(people.ops, SAMPLE_PLACE);
    await services.announcements.publish(SYSTEM, SAMPLE_NOTICE);
    await db.sequelize.query(`DROP TABLE ${UNFINISHED_SEED}`);
  } finally {
    await stop();
  }
}
