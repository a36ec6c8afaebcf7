/** From jestEnvironment.js. */
export const { borrowDatabase, startDevBackend, startWorld } = globalThis.loadedOnce;

/**
 * Gives each Jest test in the enclosing block a fresh world, through the one object that this returns.
 * Its backend shares neither timers nor modules with the test file. A file that needs it to, as for
 * fake timers, passes the `startWorld` of world.js.
 */
export function worldPerTest(options, start = startWorld) {
  const world = {};
  beforeEach(async () => {
    Object.assign(world, await start(options));
  });
  afterEach(() => world.stop());
  return world;
}

export const refusal = (status, code) => ({ status, body: { error: { code } } });
