import { AppState } from 'react-native';
import { selectHasOpenRide } from '../../store/driverJobs.js';
import { positionHeard } from '../../store/driverSlice.js';
import { selectSession } from '../../store/sessionSlice.js';
import { createFixFilter } from './fixFilter.js';
import { createPositionSender } from './positionSender.js';
import { DRIVER_QUERIES } from './queries.js';
import { createSilenceWatch } from './silenceWatch.js';

/** Shares the car's position for as long as the shift lasts, with or without a screen. */
export function createTracking(services) {
  const { location, session, store, queryClient, i18n, crashReporter } = services;
  const { logbook, rideFeed, outbox } = services;
  const pickFix = createFixFilter();
  const sendIfDue = createPositionSender(services);
  const silence = createSilenceWatch(services);

  // Null until this run of the app has seen a shift. Updates may be running from an earlier one.
  let onShift = null;
  let switches = 0;
  let switching = Promise.resolve();

  const inTurn = (change) => (switching = switching.then(change).catch(crashReporter.report));

  /** Android starts updates only from the foreground. Starting them again does no harm. */
  function resume() {
    if (!onShift || AppState.currentState !== 'active') return;
    silence.restart();
    const notice = {
      title: i18n.t('driver.location.sharingTitle'),
      body: i18n.t('driver.location.sharingBody'),
    };
    inTurn(() => location.shift.start(notice).catch(silence.warn));
  }

  function stop() {
    onShift = false;
    silence.stop();
    return inTurn(() => location.shift.stop());
  }

  // A locked phone has no socket and no timers, so each reply stands in for both.
  async function actOn(reply) {
    if (!reply.onShift) {
      await stop();
      queryClient.invalidateQueries(DRIVER_QUERIES);
    }
    await outbox.send();
    if (reply.onRide !== selectHasOpenRide(store.getState())) await rideFeed.catchUp();
  }

  location.shift.onFixes(async (fixes) => {
    await session.restore();
    const { status, user } = selectSession(store.getState());
    if (status === 'unreadable') return;
    if (user?.role !== 'driver' || onShift === false) return stop();

    const fix = pickFix(fixes);
    if (!fix) return;
    store.dispatch(positionHeard(fix));
    silence.restart();
    const switchesBefore = switches;
    const reply = await sendIfDue(fix);
    // A slow reply about the last shift must not stop the next one.
    if (reply && switches === switchesBefore) await actOn(reply);
  });

  AppState.addEventListener('change', resume);
  logbook.whileOpen(() => stop);

  return {
    resume,

    follow(isOnShift) {
      if (isOnShift === Boolean(onShift)) return;
      onShift = isOnShift;
      switches++;
      if (onShift) resume();
      else stop();
    },
  };
}
