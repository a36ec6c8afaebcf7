import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Button } from '../../../components/Button.js';
import { TapShield } from '../../../components/TapGuard.js';

/** A button that moves a ride on. A new offer or a cancellation can bring it up under a finger. */
export function StepButton({ label, onPress, style, ...button }) {
  function press() {
    onPress();
    impactAsync(ImpactFeedbackStyle.Heavy);
  }

  return (
    <TapShield meaning={label} style={style}>
      <Button size="huge" label={label} onPress={press} {...button} />
    </TapShield>
  );
}
