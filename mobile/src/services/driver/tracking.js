import { SECOND } from '@tyari/common/limits.js';
import { AppState } from 'react-native';
import { selectHasOpenRide } from '../../store/driverJobs.js';
import { positionReceived } from '../../store/driverSlice.js';
import { selectSession } from '../../store/sessionSlice.js';
import { createFixFilter } from './fixFilter.js';
import { DRIVER_QUERIES } from './queries.js';

// Deactivating a driver ends the shift first, and the session a moment later.
const SAME_MOMENT_MS = 5 * SECOND;

/** Shares the car's position for as long as the shift lasts, with or without a screen. */
export function createTracking({
  location,
  notifications,
  session,
  store,
  queryClient,
  i18n,
  crashReporter,
  storage,
  rideSync,
  outbox,
  backlog,
  tapPosition,
  sendIfDue,
  watchdog,
}) {
  const pickFix = createFixFilter();

  // Null until this run of the app has seen a shift. Updates may be running from an earlier one.
  let onShift = null;
  let sharedUntil = -Infinity;
  let switches = 0;
  let switching = Promise.resolve();

  const inTurn = (change) => (switching = switching.then(change).catch(crashReporter.report));

  function markSharing() {
    sharedUntil = Infinity;
    watchdog.restart();
  }

  /** Android starts updates only from the foreground. Starting them again does no harm. */
  function resume() {
    if (!onShift || AppState.currentState !== 'active') return;
    markSharing();
    const notice = {
      title: i18n.t('driver.location.sharingTitle'),
      body: i18n.t('driver.location.sharingBody'),
    };
    inTurn(() => location.shift.start(notice).catch(watchdog.warn));
  }

  function stop() {
    onShift = false;
    sharedUntil = Math.min(sharedUntil, Date.now());
    watchdog.stop();
    return inTurn(() => location.shift.stop());
  }

  // The alert is local, because the server sends no push to an ended session.
  function stopWithSession() {
    const cutOff = selectSession(store.getState()).endedBy === 'expiry';
    if (cutOff && Date.now() < sharedUntil + SAME_MOMENT_MS) {
      notifications
        .alert({
          title: i18n.t('driver.signedOut.title'),
          body: i18n.t('driver.signedOut.message'),
        })
        .catch(crashReporter.report);
    }
    stop();
  }

  // A locked phone has no socket and no timers, so the reply to a fix triggers the sync.
  async function actOn(reply) {
    if (!reply.onShift) {
      await stop();
      queryClient.invalidateQueries(DRIVER_QUERIES);
    }
    await outbox.send();
    if (reply.onRide !== selectHasOpenRide(store.getState())) await rideSync.refresh();
    await backlog.send();
  }

  location.shift.onFixes(async (fixes) => {
    await session.restore();
    const { status, user } = selectSession(store.getState());
    if (status === 'unreadable') return;
    if (user?.role !== 'driver' || onShift === false) return stop();

    const fix = pickFix(fixes);
    if (!fix) return;
    store.dispatch(positionReceived(fix));
    tapPosition.note(fix);
    markSharing();
    const switchesBefore = switches;
    const reply = await sendIfDue(fix);
    // A slow reply about the last shift must not stop the next one.
    if (reply && switches === switchesBefore) await actOn(reply);
  });

  AppState.addEventListener('change', resume);
  storage.whileLoaded(() => stopWithSession);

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
