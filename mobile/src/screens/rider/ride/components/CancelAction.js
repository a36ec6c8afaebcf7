import { mayTakeStep } from '@tyari/common/rideStates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Dialog } from '../../../../components/Dialog.js';
import { RoundAction } from './RoundAction.js';

export function CancelAction({ status, loading, onCancel }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function confirm() {
    close();
    onCancel();
  }

  return (
    <>
      <RoundAction
        icon="close"
        tone="neutral"
        label={t('app.cancel')}
        disabled={!mayTakeStep('rider', 'cancel', status)}
        loading={loading}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('rider.cancel.title')}
          message={t('rider.cancel.message')}
          onDismiss={close}
          actions={
            <>
              <Button label={t('rider.cancel.confirm')} variant="danger" onPress={confirm} />
              <Button label={t('rider.cancel.keep')} variant="text" onPress={close} />
            </>
          }
        />
      )}
    </>
  );
}
