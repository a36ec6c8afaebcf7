import { useFormModal } from '../../context/FormModalContext.jsx';
import { useMay } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { formatMoney, formatTime } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Notice } from '../common/Notice.jsx';
import { refundForm, settleForm, waiveForm } from './paymentForms.js';

/** What is wrong with a ride's money, if anything, and how to put it right. */
export function MoneyTrouble({ ride, entries }) {
  const openForm = useFormModal();
  const [mayResolve, mayWaive] = [useMay('manage'), useMay('dispatch')];
  const offer = (label, form) => (
    <Button small onClick={() => openForm(form(ride))}>
      {label}
    </Button>
  );

  if (ride.status === 'awaiting_payment' && ride.cardDeclinedAt) {
    return <Notice>{t('payment.declined', { time: formatTime(ride.cardDeclinedAt) })}</Notice>;
  }
  if (entries.some(({ kind }) => kind === 'unpaid')) {
    return (
      <Notice tone="warning" actions={mayWaive && offer(t('payment.waive.action'), waiveForm)}>
        {t('payment.owed', { amount: formatMoney(ride.fare) })}
      </Notice>
    );
  }
  if (ride.charge?.state !== 'unresolved') return null;

  return (
    <Notice
      actions={
        mayResolve && (
          <>
            {offer(t('payment.settle.action'), settleForm)}
            {offer(t('payment.refund.action'), refundForm)}
          </>
        )
      }
    >
      {t('payment.chargedAfterCancel', { amount: formatMoney(ride.charge.charged) })}{' '}
      {!mayResolve && t('access.leftToManager')}
    </Notice>
  );
}
