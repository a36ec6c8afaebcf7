import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Dialog } from '../../../../components/Dialog.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useTimePicker } from '../../hooks/useTimePicker.js';
import { TimePicker } from '../../reservations/TimePicker.js';

/** `onDone` gets the pickup time, or nothing for a ride now. */
export function PickupTimeDialog({ pickupAt, onDone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const picker = useTimePicker(pickupAt);
  return (
    <Dialog
      title={t('reservations.picker.title')}
      message={t('reservations.picker.message')}
      onDismiss={() => onDone(pickupAt)}
      actions={
        <>
          <Button
            label={t('reservations.picker.choose', { time: format.time(picker.pickupAt) })}
            onPress={() => onDone(picker.pickupAt)}
          />
          <Button
            label={t(pickupAt ? 'reservations.picker.now' : 'app.cancel')}
            variant="text"
            onPress={() => onDone()}
          />
        </>
      }
    >
      <TimePicker picker={picker} />
    </Dialog>
  );
}
