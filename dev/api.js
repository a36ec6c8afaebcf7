import { runCommand } from '../backend/utils/setupError.js';
import { stopSignal } from '../backend/utils/stopSignal.js';
import { startDevBackend } from './backend/devBackend.js';

// `npm run dev` forks this file, names its own build of the admin, and waits to be sent the address.
runCommand(async () => {
  const { serverUrl, stop } = await startDevBackend({
    env: process.env,
    adminDir: process.argv[2],
  });
  console.log(`The API is at ${serverUrl}`);
  process.send?.(serverUrl);
  await stopSignal();
  await stop();
});
