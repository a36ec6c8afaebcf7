import { SECOND } from '@tyari/common/limits.js';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Button } from '../../../components/Button.js';

const ARMED_AFTER_MS = SECOND;
const NOT_ARMED = { opacity: 0.6 };

/**
 * A button that moves a ride on. It ignores taps for a moment after it appears or its label
 * changes, so that the second half of a double tap can't take the next step.
 */
export function StepButton({ label, onPress, style, ...button }) {
  const [armedLabel, setArmedLabel] = useState(null);
  const armed = armedLabel === label;

  useEffect(() => {
    const timer = setTimeout(() => setArmedLabel(label), ARMED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [label]);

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
