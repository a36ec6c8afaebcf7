import { CAR_PROBLEM_REASON } from '@tyari/common/rideStates.js';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';
import { InlineError } from '../../../../components/Notice.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';

/** With the rider aboard a driver cannot cancel, but can still ask for another car. */
export function CarProblemDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { trip } = useServices().driver;

  return (
    <ActionDialog
      destructive
      title={t('driver.carProblem.title')}
      message={t('driver.carProblem.message')}
      confirmLabel={t('driver.carProblem.confirm')}
      dismissLabel={t('driver.ride.keep')}
      disabled={!online}
      action={() => trip.cancel(ride.id, CAR_PROBLEM_REASON)}
      onClose={onClose}
    >
      <InlineError error={!online && t('driver.carProblem.needsSignal')} />
    </ActionDialog>
  );
}
