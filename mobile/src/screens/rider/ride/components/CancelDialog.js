import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Dialog } from '../../../../components/Dialog.js';

export function CancelDialog({ driven, cancel }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('rider.cancel.title')}
      message={t(driven ? 'rider.cancel.driven' : 'rider.cancel.searching')}
      onDismiss={cancel.keep}
      actions={
        <>
          <Button label={t('rider.cancel.confirm')} variant="danger" onPress={cancel.confirm} />
          <Button label={t('rider.cancel.keep')} variant="text" onPress={cancel.keep} />
        </>
      }
    />
  );
}
