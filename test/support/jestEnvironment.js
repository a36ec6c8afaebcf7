import { TestEnvironment } from 'jest-environment-node';
import { startDevBackend } from '../../dev/backend/devBackend.js';
import { borrowDatabase } from './database.js';
import { createSparePools } from './sparePools.js';
import { startWorld } from './world.js';

/**
 * Jest loads every module anew for each test file, which for the backend takes longer than most
 * files' tests. It loads an environment once per worker, so the backend is handed in from here.
 */
export default class BackendEnvironment extends TestEnvironment {
  #pools = createSparePools();

  async setup() {
    await super.setup();
    this.global.loadedOnce = {
      borrowDatabase,
      startDevBackend,
      startWorld: (options) => startWorld({ ...this.#pools.parts, ...options }),
    };
  }

  async teardown() {
    await this.#pools.close();
    await super.teardown();
  }
}
