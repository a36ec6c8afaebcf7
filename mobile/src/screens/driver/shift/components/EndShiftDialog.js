import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Dialog } from '../../../../components/Dialog.js';
import { InlineError } from '../../../../components/Notice.js';
import { useServices } from '../../../../hooks/useServices.js';
import { Figures } from '../../components/Figures.js';

/** Asks first, and then turns into the shift's summary. */
export function EndShiftDialog({ shift, onClose }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: useServices().driver.shift.end });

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
      actions={
        <>
          <Button label={t('driver.shift.end')} loading={isPending} onPress={() => mutate()} />
          <Button label={t('driver.shift.keepWorking')} variant="text" onPress={onClose} />
        </>
      }
    >
      <InlineError error={error} />
    </Dialog>
  );
}
