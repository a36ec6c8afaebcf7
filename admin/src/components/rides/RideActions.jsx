import { formatMoney, formatTime } from '@tyari/common/format.js';
import { mayTakeStep } from '@tyari/common/rideStates.js';
import { Ban, CreditCard } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { Button } from '../common/Button.jsx';
import { Notice } from '../common/Notice.jsx';
import { cancelRideForm, recordPaymentForm, refundForm, settleForm } from './rideForms.js';

export function RideActions({ ride }) {
  const openForm = useFormModal();
  const may = (step) => mayTakeStep('ops', step, ride.status);
  const mayRecord = may('pay') || (may('charge_after_cancel') && ride.driverId && !ride.payment);

  return (
    <>
      {mayRecord && (
        <Button icon={CreditCard} onClick={() => openForm(recordPaymentForm(ride))}>
          Record payment
        </Button>
      )}
      {may('cancel') && (
        <Button variant="danger" icon={Ban} onClick={() => openForm(cancelRideForm(ride))}>
          Cancel ride
        </Button>
      )}
    </>
  );
}

/** What is wrong with a ride's money, if anything, and how to put it right. */
export function MoneyTrouble({ ride }) {
  const openForm = useFormModal();

  if (ride.status === 'awaiting_payment' && ride.cardDeclinedAt) {
    return (
      <Notice>
        The card was declined at {formatTime(ride.cardDeclinedAt)}. If the rider has no other card,
        cancel the ride, which marks it unpaid.
      </Notice>
    );
  }
  if (ride.payment?.state !== 'unresolved') return null;

  return (
    <Notice
      actions={
        <>
          <Button small onClick={() => openForm(settleForm(ride))}>
            Settle
          </Button>
          <Button small onClick={() => openForm(refundForm(ride))}>
            Mark refunded
          </Button>
        </>
      }
    >
      This ride was cancelled, but the card was charged {formatMoney(ride.payment.amount)}.
    </Notice>
  );
}
