import { startWorld } from './world.js';

/** Gives each Jest test in the enclosing block a fresh world, through the one object that this returns. */
export function worldPerTest(options) {
  const world = {};
  beforeEach(async () => {
    Object.assign(world, await startWorld(options));
  });
  afterEach(() => world.stop());
  return world;
}

export const refusal = (status, code) => ({ status, body: { error: { code } } });
