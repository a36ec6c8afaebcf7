import { mayTakeStep } from '@tyari/common/rideStates.js';
import { Ban, CarFront, CreditCard } from 'lucide-react';
import { Link } from 'react-router-dom';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useMay } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { formatMoney, formatTime } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Notice } from '../common/Notice.jsx';
import { BookAgainButton } from './BookAgainButton.jsx';
import { cancelRideForm, recordPaymentForm, refundForm, settleForm } from './rideForms.js';
import { sendCarForm, sendCarLabel } from './sendCarForm.js';

export function RideActions({ ride }) {
  const openForm = useFormModal();
  const may = (step) => mayTakeStep('ops', step, ride.status);
  const mayRecord = may('pay') || (may('charge_after_cancel') && ride.driverId && !ride.payment);

  return (
    <>
      {(may('replace_car') || may('assign')) && (
        <Button icon={CarFront} onClick={() => openForm(sendCarForm(ride))}>
          {sendCarLabel(ride)}
        </Button>
      )}
      {ride.rebookedRideId ? (
        <Button as={Link} to={`/rides/${ride.rebookedRideId}`}>
          {t('sendCar.bookAgain.open')}
        </Button>
      ) : (
        may('book_again') && ride.pickup && <BookAgainButton rideId={ride.id} variant="primary" />
      )}
      {mayRecord && (
        <Button icon={CreditCard} onClick={() => openForm(recordPaymentForm(ride))}>
          {t('payment.record.action')}
        </Button>
      )}
      {may('cancel') && (
        <Button variant="danger" icon={Ban} onClick={() => openForm(cancelRideForm(ride))}>
          {t('rideDetails.cancel.action')}
        </Button>
      )}
    </>
  );
}

/** What is wrong with a ride's money, if anything, and how to put it right. */
export function MoneyTrouble({ ride }) {
  const openForm = useFormModal();
  const mayResolve = useMay('manage');

  if (ride.status === 'awaiting_payment' && ride.cardDeclinedAt) {
    return <Notice>{t('payment.declined', { time: formatTime(ride.cardDeclinedAt) })}</Notice>;
  }
  if (ride.payment?.state !== 'unresolved') return null;

  return (
    <Notice
      actions={
        mayResolve && (
          <>
            <Button small onClick={() => openForm(settleForm(ride))}>
              {t('payment.settle.action')}
            </Button>
            <Button small onClick={() => openForm(refundForm(ride))}>
              {t('payment.refund.action')}
            </Button>
          </>
        )
      }
    >
      {t('payment.chargedAfterCancel', { amount: formatMoney(ride.payment.amount) })}{' '}
      {!mayResolve && t('access.leftToManager')}
    </Notice>
  );
}
