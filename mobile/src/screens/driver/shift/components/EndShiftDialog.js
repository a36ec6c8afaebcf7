import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../../../components/ActionDialog.js';
import { Button } from '../../../../components/Button.js';
import { Dialog } from '../../../../components/Dialog.js';
import { useServices } from '../../../../hooks/useServices.js';
import { Figures } from '../../components/Figures.js';

/** Asks first, and then turns into the shift's summary. */
export function EndShiftDialog({ shift, onClose }) {
  const { t } = useTranslation();
  const { driver } = useServices();

  if (!shift.onShift) {
    return (
      <Dialog
        title={t('driver.summary.ended')}
        message={t('driver.summary.check')}
        onDismiss={onClose}
        actions={<Button label={t('app.done')} onPress={onClose} />}
      >
        <Figures summary={shift.summary} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('driver.shift.endTitle')}
      message={t('driver.shift.endMessage')}
      onDismiss={onClose}
    >
      <Confirmation
        confirmLabel={t('driver.shift.end')}
        dismissLabel={t('driver.shift.keepWorking')}
        action={driver.shift.end}
        onDone={null}
        onClose={onClose}
      />
    </Dialog>
  );
}
