import { headingBetween, metresBetween } from '@tyari/common/geo.js';
import { FIX_EVERY_MS } from '@tyari/common/limits.js';
import { useEffect, useRef, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TURN_MS = 600;
// After a gap in the signal the car catches up at once, or the camera would get there before it.
const LONGEST_GLIDE_METRES = 300;
// A parked car's position wanders by a few metres, which must not spin it round.
const MOVED_METRES = 8;
// About a metre. A smaller step is not worth a render.
const VISIBLE_STEP_DEGREES = 0.00001;

/** The angle equal to `heading` that is nearest to `angle`, so that 350° to 10° is a small turn. */
export const nearestTurn = (angle, heading) => heading + 360 * Math.round((angle - heading) / 360);

/** Animates to each new point over the time since the last one, so that the car never stops. */
export function useGlide({ lat, lng }) {
  const [shown, setShown] = useState({ lat, lng });
  const position = useSharedValue({ lat, lng });
  const lastShown = useSharedValue({ lat, lng });
  const lastMoveAt = useRef(0);

  useEffect(() => {
    const sinceLast = Math.min(Date.now() - lastMoveAt.current, FIX_EVERY_MS.onRide);
    const leap = metresBetween(position.get(), { lat, lng }) > LONGEST_GLIDE_METRES;
    const duration = leap ? TURN_MS : sinceLast;
    lastMoveAt.current = Date.now();
    position.set(withTiming({ lat, lng }, { duration, easing: Easing.linear }));
  }, [position, lat, lng]);

  useAnimatedReaction(
    () => ({ lat: position.get().lat, lng: position.get().lng }),
    (now) => {
      const last = lastShown.get();
      if (Math.hypot(now.lat - last.lat, now.lng - last.lng) < VISIBLE_STEP_DEGREES) return;
      lastShown.set(now);
      scheduleOnRN(setShown, now);
    },
  );

  return shown;
}

/** A style that turns the car's nose to its heading, or else to where it last moved. */
export function useTurn({ lat, lng, heading }) {
  const angle = useSharedValue(heading ?? 0);
  const from = useRef({ lat, lng });

  useEffect(() => {
    const to = { lat, lng };
    const moved = metresBetween(from.current, to) > MOVED_METRES;
    const facing = heading ?? (moved ? headingBetween(from.current, to) : null);
    if (moved) from.current = to;
    if (facing !== null)
      angle.set(withTiming(nearestTurn(angle.get(), facing), { duration: TURN_MS }));
  }, [angle, lat, lng, heading]);

  return useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
}
