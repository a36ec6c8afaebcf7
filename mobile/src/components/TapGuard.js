import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Longer than a double tap, and shorter than it takes to read a new screen.
const SHIELD_MS = 600;
// The taps of a double tap land within this square.
const FINGER_SIZE = 96;

const FingerContext = createContext(null);
const GuardContext = createContext(null);

/**
 * Swallows every touch on itself for a moment after it appears, or after `meaning` changes. Put it
 * around a weighty control that the server can bring up at any time, with no tap before it.
 */
export function TapShield({ meaning, style, ...props }) {
  const [settled, setSettled] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettled({ meaning }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [meaning]);

  const up = !settled || settled.meaning !== meaning;
  return <View collapsable={false} style={[style, up ? styles.up : styles.down]} {...props} />;
}

/**
 * Keeps the second tap of a double tap from whatever has come under the finger: a button, a field or
 * the map. Only that spot is shielded, so the rest of a new screen answers at once.
 */
export function TapGuard({ children }) {
  const [finger, setFinger] = useState(null);
  const guard = useMemo(
    () => ({
      shieldAt: ({ pageX, pageY }) => setFinger(pageX ? { x: pageX, y: pageY } : null),
      shieldAgain: () => setFinger((last) => last && { ...last }),
    }),
    [],
  );
  return (
    <GuardContext value={guard}>
      <FingerContext value={finger}>
        {children}
        <FingerShield />
      </FingerContext>
    </GuardContext>
  );
}

/**
 * `shieldAt(touch)` shields a tap's spot, and nothing for a key or a screen reader, which have none.
 * `shieldAgain()` shields the last spot once more.
 */
export const useTapGuard = () => useContext(GuardContext);

/** A dialog lies above the whole app, so it draws one of these of its own. */
export function FingerShield() {
  const finger = useContext(FingerContext);
  const layer = useRef(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });

  // A banner that comes or goes moves this layer, while the finger stays where it is.
  function measure() {
    layer.current?.measureInWindow((x, y) => setOrigin({ x, y }));
  }

  useEffect(measure, [finger]);

  return (
    <View ref={layer} collapsable={false} style={styles.layer} onLayout={measure}>
      {finger && (
        <TapShield
          meaning={finger}
          style={[styles.finger, { left: finger.x - origin.x, top: finger.y - origin.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  up: { pointerEvents: 'box-only' },
  down: { pointerEvents: 'box-none' },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  finger: {
    position: 'absolute',
    width: FINGER_SIZE,
    height: FINGER_SIZE,
    margin: -FINGER_SIZE / 2,
  },
});
