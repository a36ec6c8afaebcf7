import { t } from '../../services/i18n.js';
import { formatMoney } from '../../utils/format.js';
import { Pill } from '../common/Pill.jsx';
import { PaymentState } from '../rides/PaymentState.jsx';

const TAKEN_OFF = ['refund', 'reversal', 'undercharge'];

export const isUncollected = ({ kind }) => kind === 'unpaid' || kind === 'waived';

/** A replaced car's charge is no payment of the ride, so it has no state. */
export const isPayment = ({ kind, state }) => kind === 'charge' && state !== null;

export function EntryKind({ entry }) {
  const { kind, state } = entry;
  if (!isPayment(entry)) {
    return (
      <Pill tone={kind === 'unpaid' ? 'warning' : 'neutral'}>{t(`payment.kind.${kind}`)}</Pill>
    );
  }
  return ['refunded', 'reversed'].includes(state) ? (
    <Pill>{t(`payment.later.${state}`)}</Pill>
  ) : (
    <PaymentState state={state} />
  );
}

export function EntryAmount({ entry }) {
  if (isUncollected(entry)) return <s className="text-text-muted">{formatMoney(entry.amount)}</s>;
  return formatMoney(`${TAKEN_OFF.includes(entry.kind) ? '-' : ''}${entry.amount}`);
}
