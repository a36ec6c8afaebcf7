import { formatTime } from '@tyari/common/format.js';

/** Has sample drivers work their hours, on every day of the week, with a break or a charge now and then. */
export function createSampleRoster({ services, clock, drivers, stand }) {
  const { shifts } = services;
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
      const due = [];
      for (const driver of drivers) {
        const { start, end } = (await services.drivers.read(driver.id)).hours;
        if (start <= time && time < end) due.push(driver);
      }
      await keepOnly(due);
      return working;
    },

    async pauseFor(driver, pause, ms) {
      await shifts.update(driver.id, { pause });
      clock.advance(ms);
      await shifts.update(driver.id, { pause: null });
    },

    endAll: () => keepOnly([]),
  };
}
