import { PAYMENT_STATE } from '../../utils/rideStatuses.js';
import { Pill } from '../common/Pill.jsx';

export function PaymentState({ state }) {
  const { tone, label } = PAYMENT_STATE[state];
  return <Pill tone={tone}>{label}</Pill>;
}
