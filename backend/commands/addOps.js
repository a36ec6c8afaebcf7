import { describeRefusal } from '@tyari/common/i18n.js';
import { loadEnvFile, readDatabaseUrl } from '../config/config.js';
import { connectDatabase } from '../config/database.js';
import { assertMigrated } from '../config/migrator.js';
import { defineModels } from '../models/index.js';
import { createEventBus } from '../realtime/eventBus.js';
import { newAccount } from '../routes/staff.routes.js';
import { createDormancyService } from '../services/accounts/dormancy.service.js';
import { createSessionService } from '../services/accounts/session.service.js';
import { createStaffService } from '../services/accounts/staff.service.js';
import { createOpsLogService } from '../services/company/opsLog.service.js';
import { createBackground } from '../utils/background.js';
import { systemClock } from '../utils/clock.js';
import { createLogger } from '../utils/logger.js';
import { Refusal } from '../utils/refusal.js';
import { runCommand, SetupError } from '../utils/setupError.js';
import { translatorFor } from '../utils/translate.js';

const CONVERT_FLAG = '--convert-rider';
const USAGE = `Usage: npm run ops:add -- PHONE NAME [${CONVERT_FLAG}]`;
const THE_COMMAND_LINE = { id: null };

/** Neither the number nor the name needs quotes: the name starts at the first letter. */
function readPerson(args) {
  const typed = args.filter((arg) => arg !== CONVERT_FLAG).join(' ');
  const [, phone, firstName] = typed.match(/^(\P{L}*)(.*)$/su);
  const { value, error } = newAccount.validate({
    phone,
    firstName,
    access: 'manager',
    convertRider: args.includes(CONVERT_FLAG),
  });
  if (error) throw new SetupError(`${error.message}.\n${USAGE}`);
  return value;
}

function explain({ code, details }) {
  const message = describeRefusal({ code, details }, translatorFor('en'));
  const hint = code === 'phone_is_rider' ? ` To make that an ops account, add ${CONVERT_FLAG}` : '';
  return new SetupError(message + hint);
}

runCommand(async () => {
  loadEnvFile();
  const person = readPerson(process.argv.slice(2));
  const databaseUrl = readDatabaseUrl();
  await assertMigrated(databaseUrl);

  const clock = systemClock;
  const db = defineModels(connectDatabase(databaseUrl));
  const logger = createLogger('warn');
  const bus = createEventBus({ databaseUrl, db, clock, logger });
  const opsLog = createOpsLogService({ db, clock });
  const sessions = createSessionService({ db, bus, clock, background: createBackground(logger) });
  const dormancy = createDormancyService({ db, clock, sessions });
  const staff = createStaffService({ db, clock, opsLog, sessions, dormancy });

  try {
    const { firstName, phone } = await staff.addOps(THE_COMMAND_LINE, person);
    console.log(`${firstName} can now sign in at /admin/ with ${phone}, as a manager.`);
  } catch (error) {
    throw error instanceof Refusal ? explain(error) : error;
  } finally {
    await db.close();
  }
});
