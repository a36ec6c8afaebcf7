import { placeLine } from '@tyari/common/places.js';
import { isOpen } from '@tyari/common/rideStates.js';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useMay } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { formatMoney, formatTime, orErased } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Notice } from '../common/Notice.jsx';
import { refundForm, reverseForm } from './paymentForms.js';

function ReplacedCarCharge({ ride, car }) {
  const { driverName, approvalRef, charge } = car;
  const openForm = useFormModal();
  const mayCorrect = useMay('manage') && !isOpen(ride.status);
  const offer = (label, form) => (
    <Button small onClick={() => openForm(form({ id: ride.id, ...car }))}>
      {label}
    </Button>
  );
  const corrections = (
    <>
      {offer(t('payment.refund.action'), refundForm)}
      {Number(charge.refunded) === 0 && offer(t('payment.reverse.action'), reverseForm)}
    </>
  );

  return (
    <Notice tone="warning" actions={mayCorrect && corrections}>
      {t('sendCar.charged', {
        name: orErased(driverName),
        amount: formatMoney(charge.charged),
        time: formatTime(charge.at),
        reference: approvalRef ?? t('common.notGiven'),
      })}
    </Notice>
  );
}

export function CarChangeNotices({ ride, replacedCars }) {
  const { rescuePickup } = ride;
  const charged = replacedCars.filter(({ charge }) => Number(charge?.net) > 0);

  return (
    <>
      {charged.map((car) => (
        <ReplacedCarCharge key={car.driverId} ride={ride} car={car} />
      ))}
      {rescuePickup && (
        <Notice tone="warning">{t('sendCar.brokenOff', { place: placeLine(rescuePickup) })}</Notice>
      )}
    </>
  );
}
