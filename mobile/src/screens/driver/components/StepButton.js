import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Button } from '../../../components/Button.js';
import { useArmed } from '../../../hooks/useArmed.js';

const NOT_ARMED = { opacity: 0.6 };

/** A button that moves a ride on, where a double tap must not take the next step too. */
export function StepButton({ label, onPress, style, ...button }) {
  const armed = useArmed(label);

  function press() {
    onPress();
    impactAsync(ImpactFeedbackStyle.Heavy);
  }

  return (
    <Button
      size="huge"
      label={label}
      onPress={armed ? press : undefined}
      style={[style, !armed && NOT_ARMED]}
      {...button}
    />
  );
}
