import { MINUTE } from '@tyari/common/limits.js';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../../hooks/useServices.js';
import {
  pickupForgotten,
  riderPositionFound,
  riderPositionLost,
} from '../../../../store/pickupSlice.js';

// A rider who has been away this long has moved on, and the old pin would call a car to nobody.
const PICKUP_KEPT_MS = 10 * MINUTE;

/** Keeps the phone's position in the store. Returns a function for when the rider asks for it. */
export function useDevicePosition() {
  const { location } = useServices();
  const dispatch = useDispatch();
  // A new object here starts a new search for the position.
  const [access, setAccess] = useState(null);

  useEffect(() => {
    location
      .permission()
      .then((permission) =>
        permission === 'undetermined' ? location.requestPermission() : permission,
      )
      .catch(() => 'denied')
      .then((permission) => setAccess({ permission }));

    let leftAt = Infinity;
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'background') leftAt = Date.now();
      if (state !== 'active') return;
      const longAway = Date.now() - leftAt > PICKUP_KEPT_MS;
      leftAt = Infinity;
      if (longAway) dispatch(pickupForgotten());
      const permission = await location.permission();
      // Closing Android's "turn on location" prompt also counts as a return, and must not reopen it.
      setAccess((known) =>
        known?.permission === permission && !longAway ? known : { permission },
      );
    });
    return () => subscription.remove();
  }, [location, dispatch]);

  useEffect(() => {
    if (!access) return;
    if (access.permission === 'approximate') return void dispatch(riderPositionLost('approximate'));
    if (access.permission !== 'granted') return void dispatch(riderPositionLost('denied'));

    let waiting = true;
    function report({ lat, lng }) {
      waiting = false;
      dispatch(riderPositionFound({ lat, lng }));
    }
    location.current().then(
      (position) => waiting && report(position),
      () => waiting && dispatch(riderPositionLost('unavailable')),
    );
    const stopWatching = location.watch(report);
    return () => {
      waiting = false;
      stopWatching();
    };
  }, [access, location, dispatch]);

  return async function locate() {
    const permission = await location.requestPermission();
    setAccess({ permission });
    if (permission !== 'granted') await location.openSettings();
  };
}
