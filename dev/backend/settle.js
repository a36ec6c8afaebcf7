import { randomUUID } from 'node:crypto';

/**
 * Gives a function that waits until a backend's dispatch, pushes and socket messages have caught up
 * with all that was done so far.
 */
export function createSettle({ bus, background }) {
  let eventsHeard = 0;
  for (const topic of ['ride', 'shift', 'location', 'notify']) bus.on(topic, () => eventsHeard++);

  // Events arrive in order, so once this marker is back, all that went before it has been heard.
  async function hearAllEvents() {
    const marker = randomUUID();
    const heard = new Promise((resolve) => bus.on(marker, resolve));
    await bus.publish(marker);
    await heard;
  }

  return async function settle() {
    let heardBefore;
    await hearAllEvents();
    do {
      heardBefore = eventsHeard;
      await background.idle();
      await hearAllEvents();
    } while (eventsHeard !== heardBefore);
  };
}
