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
    /**
     * Starts and ends the shifts that are due to, and gives the drivers who are now working. With
     * `coversNight`, two work when no one is rostered.
     */
    async follow({ coversNight }) {
      const time = formatTime(clock.now());
      const isDue = ({ hours: { start, end } }) => start <= time && time < end;
      const due = drivers.filter((_, index) => isDue(records[index]));
      await keepOnly(due.length === 0 && coversNight ? drivers.slice(0, 2) : due);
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
