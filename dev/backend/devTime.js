// How time passes on a dev server. Each kind gives the `clock`, and a `start` that puts the jobs and
// the simulated drivers on it and resolves `{ advance, stop }`.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { coalesce } from '@tyari/common/coalesce.js';
import { SECOND } from '@tyari/common/limits.js';
import { systemClock } from '../../backend/utils/clock.js';
import { Refusal } from '../../backend/utils/refusal.js';
import { createSettle } from './settle.js';
import { createStandingClock } from './standingClock.js';

const FLEET_MOVES_EVERY_MS = 2 * SECOND;

export const realTime = {
  clock: systemClock,

  async start({ jobs }, moveFleet) {
    const move = coalesce(moveFleet);
    await move();
    jobs.start();
    const timer = setInterval(move, FLEET_MOVES_EVERY_MS);
    return {
      advance() {
        throw new Refusal('invalid_input', { problem: 'the server was started without DEV_CLOCK' });
      },
      stop: () => clearInterval(timer),
    };
  },
};

export function standingTime(startsAt) {
  const clock = createStandingClock(startsAt);

  async function start({ bus, background, jobs, services: { planningLease } }, moveFleet) {
    const settle = createSettle({ bus, background });
    // Each server adds up its own advances and follows the one furthest ahead. A server left behind
    // would set deadlines that have already passed on the other.
    let ownTime = clock.now().getTime();
    bus.on('dev.clock', (time) => clock.advance(Math.max(0, time - clock.now())));

    async function runJobs() {
      await jobs.runOnce();
      await settle();
    }

    bus.on('dev.runJobs', async (answerTopic) => {
      if (!(await planningLease.isOurs())) return;
      await runJobs();
      await bus.publish(answerTopic);
    });

    /** Dispatch falls due only on the server that plans. If that one is gone, this one takes over. */
    async function runJobsOnPlanningServer() {
      const answerTopic = randomUUID();
      const answered = new Promise((resolve) => bus.on(answerTopic, () => resolve(true)));
      while (!(await planningLease.isOurs())) {
        await bus.publish('dev.runJobs', answerTopic);
        if (await Promise.race([answered, sleep(SECOND)])) return;
      }
    }

    async function advance(ms) {
      await settle();
      await bus.publish('dev.clock', (ownTime += ms));
      await settle();
      // Before the jobs, or a long step would count as the drivers' silence.
      await moveFleet();
      await runJobsOnPlanningServer();
      await runJobs();
    }

    await moveFleet();
    return { advance, stop() {} };
  }

  return { clock, start };
}
