import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Dialog, useDialogAction } from '../../../components/Dialog.js';
import { InlineError } from '../../../components/Notice.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useServices } from '../../../hooks/useServices.js';
import { useTimePicker } from '../hooks/useTimePicker.js';
import { NearestTimes } from './NearestTimes.js';
import { TimePicker } from './TimePicker.js';

export function ChangeTimeDialog({ reservation, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rider } = useServices();
  const picker = useTimePicker(reservation.pickupAt);
  const {
    mutate,
    isPending,
    error,
    variables: tried,
  } = useDialogAction((pickupAt) => {
    picker.choose(pickupAt);
    return rider.reservations.move(reservation.id, pickupAt);
  }, onClose);
  const refusal = tried === picker.pickupAt ? error : null;
  const nearestTimes = refusal?.details?.nearestTimes;

  return (
    <Dialog
      title={t('reservations.picker.title')}
      message={t('reservations.picker.message')}
      onDismiss={onClose}
      actions={
        <>
          {nearestTimes ? (
            <NearestTimes times={nearestTimes} onChoose={mutate} />
          ) : (
            <InlineError error={refusal} />
          )}
          {!nearestTimes && (
            <Button
              label={t('reservations.picker.choose', { time: format.time(picker.pickupAt) })}
              loading={isPending}
              onPress={() => mutate(picker.pickupAt)}
            />
          )}
          <Button label={t('app.close')} variant="text" disabled={isPending} onPress={onClose} />
        </>
      }
    >
      <TimePicker picker={picker} />
    </Dialog>
  );
}
