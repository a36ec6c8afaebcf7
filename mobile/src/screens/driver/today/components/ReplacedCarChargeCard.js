import { paymentStands } from '@tyari/common/ledger.js';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components/Text.js';
import { SlipCard } from './SlipCard.js';

export function ReplacedCarChargeCard({ approvalRef, charge }) {
  const { t } = useTranslation();

  return (
    <SlipCard
      at={charge.at}
      amount={paymentStands(charge) ? charge.charged : null}
      approvalRef={approvalRef}
      charge={charge}
    >
      <Text>{t('driver.today.afterReplacement')}</Text>
    </SlipCard>
  );
}
