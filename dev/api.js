import { runCommand } from '../backend/utils/setupError.js';
import { stopSignal } from '../backend/utils/stopSignal.js';
import { startDevBackend } from './backend/devBackend.js';

runCommand(async () => {
  const { serverUrl, stop } = await startDevBackend();
  console.log(`The API is at ${serverUrl}`);
  await stopSignal();
  await stop();
});
