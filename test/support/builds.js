import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_ROOT } from '../../backend/config/config.js';

export const APP_BUILD = path.resolve(PROJECT_ROOT, process.env.APP_BUILD ?? 'var/app');

const npmRun = (...args) =>
  execFileSync('npm', ['run', ...args], { cwd: PROJECT_ROOT, encoding: 'utf8' });

/** Builds what the browser tests open. Set APP_BUILD to an earlier export's folder to skip this. */
export default function buildForBrowserTests() {
  if (process.env.APP_BUILD) return;
  console.log('Building the admin and the app for the browser…');
  npmRun('build', '-w', '@tyari/admin');
  npmRun('export', '-w', '@tyari/dev-mobile', '--', '--output-dir', APP_BUILD);
}
