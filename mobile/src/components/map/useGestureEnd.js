import { METRES_PER_PIXEL_AT_ZOOM_0 } from '@tyari/common/city.js';
import { metresBetween } from '@tyari/common/geo.js';
import { useEffect, useRef } from 'react';

const AT_REST_AFTER_MS = 200;
// Two fingers also drag the map a little, before and after their pinch.
const SHORTEST_PAN_PIXELS = { alone: 2, withZoom: 48 };

const pixelsBetween = (from, to) =>
  (metresBetween(from.centre, to.centre) * 2 ** to.zoom) / METRES_PER_PIXEL_AT_ZOOM_0;

/**
 * Returns a handler for the map's `onViewChange`. Once the user's gesture has come to rest, it calls
 * `onPanned(centre)`, or `onZoomed()` if the map was not dragged. A phone's map reports rest only
 * after its tiles have loaded, and on a weak signal the rider would have booked by then.
 */
export function useGestureEnd(view, { onPanned, onZoomed }) {
  const lastFrame = useRef(null);
  const gesture = useRef(null);
  const timer = useRef(null);

  useEffect(() => {
    if (view.reached) return;
    gesture.current = null;
    clearTimeout(timer.current);
  }, [view]);

  return ({ byUser, settled, ...frame }) => {
    const before = lastFrame.current ?? { ...frame, centre: view.centre };
    lastFrame.current = frame;
    // Frames that are not the user's still belong to their gesture: the map glides on after a fling.
    if (!byUser && !gesture.current) return;
    if (byUser && (!gesture.current || gesture.current.ended)) {
      gesture.current = { pannedPixels: 0, zoomed: false };
    }

    const current = gesture.current;
    if (Math.abs(frame.zoom - before.zoom) > 1e-6) current.zoomed = true;
    else current.pannedPixels += pixelsBetween(before, frame);

    function end() {
      current.ended = true;
      const shortest = SHORTEST_PAN_PIXELS[current.zoomed ? 'withZoom' : 'alone'];
      if (current.pannedPixels < shortest) onZoomed();
      else onPanned(frame.centre);
    }

    if (settled) gesture.current = null;
    clearTimeout(timer.current);
    timer.current = setTimeout(end, settled ? 0 : AT_REST_AFTER_MS);
  };
}
