import { CAR_STALE_AFTER_MS, DRIVER_SILENT_AFTER_MS, SECOND } from '@tyari/common/limits.js';
import { positionLost } from '../../store/driverSlice.js';

const POSTPONE_EVERY_MS = DRIVER_SILENT_AFTER_MS - CAR_STALE_AFTER_MS;

/**
 * Warns the driver when fixes stop: on the screen, and by an alarm that is postponed for as long as
 * they come, so that it also goes off if the system has killed the app.
 */
export function createLocationWatchdog({ store, notifications, i18n, crashReporter }) {
  let timer;
  let alarmSetAt = -Infinity;

  const warn = () => store.dispatch(positionLost({ unexpectedly: true }));

  return {
    warn,

    restart() {
      clearTimeout(timer);
      timer = setTimeout(warn, CAR_STALE_AFTER_MS);

      if (Math.abs(Date.now() - alarmSetAt) < POSTPONE_EVERY_MS) return;
      alarmSetAt = Date.now();
      notifications
        .setAlarm({
          title: i18n.t('driver.location.silentTitle'),
          body: i18n.t('driver.location.silentAlarm'),
          seconds: DRIVER_SILENT_AFTER_MS / SECOND,
        })
        .catch(crashReporter.report);
    },

    stop() {
      clearTimeout(timer);
      alarmSetAt = -Infinity;
      store.dispatch(positionLost({ unexpectedly: false }));
      notifications.clearAlarm().catch(crashReporter.report);
    },
  };
}
