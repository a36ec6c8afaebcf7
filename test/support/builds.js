import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../../backend/config/config.js';

export const APP_BUILD = path.resolve(PROJECT_ROOT, process.env.APP_BUILD ?? 'var/app');

// On two cores Metro would use only one.
const EXPORT_OPTIONS = ['--output-dir', APP_BUILD, '--max-workers', availableParallelism()];

const npmRun = (...args) => promisify(execFile)('npm', ['run', ...args], { cwd: PROJECT_ROOT });

/** Builds what the browser tests open. Set APP_BUILD to an earlier export's folder to skip this. */
export default async function buildForBrowserTests() {
  if (process.env.APP_BUILD) return;
  console.log('Building the admin and the app for the browser…');
  await Promise.all([
    npmRun('build', '-w', '@tyari/admin'),
    npmRun('export', '-w', '@tyari/dev-mobile', '--', ...EXPORT_OPTIONS),
  ]);
}
