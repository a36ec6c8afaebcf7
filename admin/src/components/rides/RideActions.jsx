import { paymentStands } from '@tyari/common/ledger.js';
import { mayTakeStep } from '@tyari/common/rideStates.js';
import { Ban, CarFront, CreditCard } from 'lucide-react';
import { Link } from 'react-router-dom';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';
import { BookAgainButton } from './BookAgainButton.jsx';
import { recordPaymentForm } from './paymentForms.js';
import { cancelRideForm } from './rideForms.js';
import { sendCarForm, sendCarLabel } from './sendCarForm.js';

export function RideActions({ ride }) {
  const openForm = useFormModal();
  const may = (step) => mayTakeStep('ops', step, ride.status);
  const mayRecord =
    ['pay', 'pay_again', 'charge_after_cancel'].some(may) &&
    ride.driverId &&
    !paymentStands(ride.payment);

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
