import { formatTime } from '@tyari/common/format.js';

/** Has sample drivers work their hours, on every day of the week, with a break or a charge now and then. */
export async function createSampleRoster({ services, clock, drivers, stand }) {
  const { shifts } = services;
  const records = await Promise.all(drivers.map(({ id }) => services.drivers.read(id)));
  let working = [];

  async function keepOnly(due) {
    for (const driver of drivers) {
      if (due.includes(driver) === working.includes(driver)) continue;
      await (due.includes(driver)
        ? shifts.start(driver.id, stand)
        : shifts.end(driver.id, { by: 'driver' }));
    }
    working = due;
  }

  return {
    /** Starts and ends the shifts that are due to, and gives the drivers who are now working. */
    async follow() {
      const time = formatTime(clock.now());
      const isDue = ({ hours: { start, end } }) => start <= time && time < end;
      await keepOnly(drivers.filter((_, index) => isDue(records[index])));
      return working;
    },

    async pauseFor(driver, pause, ms) {
      if (pause) await shifts.update(driver.id, { pause });
      clock.advance(ms);
      if (pause) await shifts.update(driver.id, { pause: null });
    },

    endAll: () => keepOnly([]),
  };
}
