import { useLayoutEffect } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useTapGuard } from './TapGuard.js';

/**
 * What every control is built on. It raises the TapGuard's shield when it is pressed, and again when
 * it goes away, is enabled or gets a new `meaning`, since a reply can take longer than a double tap.
 */
export function Touchable({ role = 'button', meaning, disabled, onPress, ...props }) {
  const { shieldAt, shieldAgain } = useTapGuard();
  const offered = !disabled && meaning;

  useLayoutEffect(() => shieldAgain, [shieldAgain, offered]);

  function press(event) {
    // A second tap does a radio button no harm, and may well be meant for its neighbour.
    shieldAt((role !== 'radio' && event?.nativeEvent) || {});
    onPress();
  }

  return <TouchableRipple role={role} disabled={disabled} onPress={onPress && press} {...props} />;
}
