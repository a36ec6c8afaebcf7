import { outcomeOfCharge, paymentStands } from '@tyari/common/ledger.js';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components/Text.js';
import { SlipCard } from './SlipCard.js';

export function ReplacedCarChargeCard({ approvalRef, charge }) {
  const { t } = useTranslation();
  // The driver is not told whether dispatch has decided to keep it, only of what was given back.
  const isUntouched = outcomeOfCharge({ charge }) === 'settled';

  return (
    <SlipCard
      at={charge.at}
      amount={paymentStands(charge) ? charge.charged : null}
      approvalRef={approvalRef}
      charge={isUntouched ? null : charge}
    >
      <Text>{t('driver.today.afterReplacement')}</Text>
    </SlipCard>
  );
}
