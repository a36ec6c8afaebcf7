import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';
import { Button } from '../../../../components/Button.js';
import { useFormat } from '../../../../hooks/useFormat.js';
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

/** The answers can appear where "End trip" was a moment ago, so each is confirmed in a dialog. */
export function ChargedQuestion({ fare, onCharged, onNotCharged, checkReference }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [answer, setAnswer] = useState(null);
  return (
    <>
      <StepButton
        size="regular"
        variant="secondary"
        icon="credit-score"
        label={t('driver.payment.charged.label')}
        onPress={() => checkReference() && setAnswer('charged')}
      />
      <StepButton
        size="regular"
        variant="secondary"
        icon="credit-card-off"
        label={t('driver.payment.notCharged.label')}
        onPress={() => setAnswer('notCharged')}
      />
      {answer && (
        <ActionDialog
          title={t(`driver.payment.${answer}.title`, { amount: format.money(fare) })}
          message={t(`driver.payment.${answer}.message`)}
          confirmLabel={t(`driver.payment.${answer}.confirm`)}
          dismissLabel={t('app.back')}
          action={answer === 'charged' ? onCharged : onNotCharged}
          onClose={() => setAnswer(null)}
        />
      )}
    </>
  );
}
