import { mayTakeStep } from '@tyari/common/rideStates.js';
import { Ban, CreditCard } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useMay } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { formatMoney, formatTime } from '../../utils/format.js';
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
