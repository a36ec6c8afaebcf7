import { SetupError } from '../../utils/setupError.js';
import { serviceConfig } from './engineConfig.js';

// Each thread of the engine caches its work by the actor's address in memory. A collected actor
// would pass its graph on to the next one at that address.
const actors = [];

/** Loads Valhalla's native code, which exists only for some platforms, when it is first needed. */
export async function loadEngine() {
  const { Actor } = await import('@valhallajs/valhallajs').catch((cause) => {
    throw new SetupError(
      `The route engine won't load: ${cause.message}\n` +
        'It runs on Linux (x64, or arm64 with libbsd0 installed) and on Apple-silicon macOS 15 or later.',
      { cause },
    );
  });

  return {
    openGraph(graphFile) {
      actors.push(new Actor(serviceConfig(graphFile)));
      return actors.at(-1);
    },
  };
}
