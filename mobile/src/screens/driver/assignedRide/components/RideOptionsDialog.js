import { mayTakeStep } from '@tyari/common/rideStates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Choice } from '../../../../components/Choice.js';
import { Dialog, useDialogAction } from '../../../../components/Dialog.js';
import { Stack } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { useServices } from '../../../../hooks/useServices.js';
import { usePauseError } from '../../hooks/usePauseError.js';
import { useShift } from '../../hooks/useShift.js';
import { PAUSE_ICONS } from '../../pauses.js';
import { CancelReasons } from './CancelReasons.js';
import { CarProblemDialog } from './CarProblemDialog.js';

export function RideOptionsDialog({ job, onClose }) {
  const { t } = useTranslation();
  const pause = useShift().data?.pause;
  const change = useDialogAction(useServices().driver.shift.update);
  const { mutate, isPending } = change;
  const error = usePauseError(change);
  const [cancelling, setCancelling] = useState(false);
  const mayCancel = mayTakeStep('driver', 'cancel', job.status);

  if (cancelling && !mayCancel) return <CarProblemDialog ride={job.ride} onClose={onClose} />;
  if (cancelling) {
    return (
      <Dialog title={t('driver.cancel.title')} onDismiss={onClose}>
        <CancelReasons ride={job.ride} onClose={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('driver.ride.options')}
      onDismiss={onClose}
      actions={
        <>
          <Button
            label={t(mayCancel ? 'driver.cancel.action' : 'ride.cancelReason.car_problem')}
            variant="dangerSoft"
            disabled={isPending}
            onPress={() => setCancelling(true)}
          />
          <Button label={t('app.done')} variant="text" loading={isPending} onPress={onClose} />
        </>
      }
    >
      <Stack>
        {Object.keys(PAUSE_ICONS).map((kind) => (
          <Choice
            key={kind}
            role="checkbox"
            label={t(`driver.ride.pauseAfter.${kind}`)}
            checked={pause === kind}
            onPress={() => mutate({ pause: pause === kind ? null : kind })}
          />
        ))}
      </Stack>
      <InlineError error={error} />
    </Dialog>
  );
}
