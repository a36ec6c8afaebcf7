import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';
import { Button } from '../../../../components/Button.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { StepButton } from '../../components/StepButton.js';

/** Both buttons go through the outbox. Offline, the wording must not promise a finished ride. */
export function ApproveButtons({ onApproved }) {
  const { t } = useTranslation();
  const approved = t('driver.payment.approved');
  if (useOnline()) return <StepButton label={approved} variant="success" onPress={onApproved} />;
  return (
    <>
      <Button label={approved} size="small" disabled />
      <StepButton label={t('driver.payment.approvedOffline')} onPress={onApproved} />
    </>
  );
}

export function ChargedQuestion({ onCharged, onNotCharged }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <StepButton
        size="regular"
        variant="secondary"
        icon="credit-card-off"
        label={t('driver.payment.notCharged')}
        onPress={() => setAsking(true)}
      />
      <StepButton
        size="regular"
        variant="secondary"
        icon="credit-score"
        label={t('driver.payment.wasCharged')}
        onPress={onCharged}
      />
      {asking && (
        <ActionDialog
          title={t('driver.payment.notChargedTitle')}
          message={t('driver.payment.notChargedMessage')}
          confirmLabel={t('driver.payment.notChargedConfirm')}
          dismissLabel={t('app.back')}
          action={onNotCharged}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
