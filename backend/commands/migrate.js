import { loadEnvFile, readDatabaseUrl } from '../config/config.js';
import { migrate } from '../config/migrator.js';
import { runCommand } from '../utils/setupError.js';

runCommand(async () => {
  loadEnvFile();
  for (const name of await migrate(readDatabaseUrl())) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
