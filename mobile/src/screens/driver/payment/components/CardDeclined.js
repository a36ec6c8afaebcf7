import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';
import { Button } from '../../../../components/Button.js';
import { Notice } from '../../../../components/Notice.js';
import { useServices } from '../../../../hooks/useServices.js';

export function CardDeclined({ job: { ride, cardDeclined } }) {
  const { t } = useTranslation();
  const { trip } = useServices().driver;
  const [asking, setAsking] = useState(false);

  if (cardDeclined) {
    const message = t(
      ride.cardDeclinedAt ? 'driver.payment.alerted' : 'driver.payment.alertWaiting',
    );
    return <Notice tone="warning" icon="credit-card-off" message={message} />;
  }
  return (
    <>
      <Button
        label={t('driver.payment.declined')}
        icon="credit-card-off"
        variant="dangerSoft"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ActionDialog
          destructive
          title={t('driver.payment.declined')}
          message={t('driver.payment.declinedMessage')}
          confirmLabel={t('driver.payment.alertDispatch')}
          dismissLabel={t('driver.payment.tryAnother')}
          action={() => trip.reportDeclinedCard(ride.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
