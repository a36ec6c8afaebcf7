import { localDay } from '@tyari/common/cityTime.js';
import { DAY } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { createBackend } from '../../backend/app.js';
import { earlier } from '../../backend/utils/clock.js';
import {
  DRIVER_LOGIN,
  LEAVER,
  OPS_LOGIN,
  SAMPLE_RIDERS,
  SIMULATED_DRIVERS,
  TRAINEE,
} from './accounts.js';
import { driveSampleRides, SAMPLE_DAYS } from './sampleRides.js';

const EVERYONE = [OPS_LOGIN, DRIVER_LOGIN, LEAVER, TRAINEE, ...SIMULATED_DRIVERS, ...SAMPLE_RIDERS];
// An empty table that exists from the start of a seed to its end.
const UNFINISHED = 'unfinished_seed';

/** Users that a seed left behind when it was cut short do not count. */
async function hasUsers(db) {
  const wasCutShort = await db.sequelize.getQueryInterface().tableExists(UNFINISHED);
  const where = wasCutShort ? { phone: { [Op.notIn]: EVERYONE.map(({ phone }) => phone) } } : {};
  return (await db.User.count({ where })) > 0;
}

async function addPeople(db, createdAt) {
  const addUser = (role, { phone, firstName }) =>
    db.User.create({ role, phone, firstName, createdAt });

  async function addDriver({ phone, fullName, car, hours }) {
    const user = await addUser('driver', { phone, firstName: fullName.split(' ')[0] });
    await db.Driver.create({
      userId: user.id,
      fullName,
      hours,
      vehicleId: (await db.Vehicle.create(car)).id,
      workPhone: phone,
      vettedOn: localDay(earlier(createdAt, 40 * DAY)),
      trainedOn: localDay(earlier(createdAt, 12 * DAY)),
    });
    return user;
  }

  await addDriver(DRIVER_LOGIN);
  await (await addDriver(LEAVER)).update({ deletionRequestedAt: createdAt });
  await db.Driver.update({ trainedOn: null }, { where: { userId: (await addDriver(TRAINEE)).id } });
  return {
    ops: await addUser('ops', OPS_LOGIN),
    drivers: await Promise.all(SIMULATED_DRIVERS.map(addDriver)),
    riders: await Promise.all(SAMPLE_RIDERS.map((rider) => addUser('rider', rider))),
  };
}

/**
 * Fills a database that has no users with test logins and a few days of rides. One that has any
 * user is left alone, so test logins can never land among real accounts.
 */
export async function seedIfEmpty(parts) {
  let moment = earlier(new Date(), SAMPLE_DAYS * DAY);
  const clock = { now: () => moment, set: (ms) => (moment = new Date(ms)) };
  const { db, services, stop } = createBackend({ ...parts, clock });
  try {
    if (await hasUsers(db)) return;
    console.log('Adding test logins and a few days of rides…');
    await db.sequelize.query(`
      CREATE TABLE IF NOT EXISTS ${UNFINISHED} ();
      TRUNCATE users, vehicles CASCADE;
      UPDATE receipt_counter SET last_number = 0`);
    await db.Settings.update(
      { dispatchPhone: '+597400000', companyAddress: 'Waterkant 1, Paramaribo' },
      { where: {} },
    );
    await driveSampleRides({ services, clock, ...(await addPeople(db, moment)) });
    await db.sequelize.query(`DROP TABLE ${UNFINISHED}`);
  } finally {
    await stop();
  }
}
