import { paymentStands } from '@tyari/common/ledger.js';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { MoneyHeading } from './MoneyHeading.js';

/** A charge that no receipt shows: one on a cancelled ride, or one that differs from the fare. */
export function ChargeCard({ ride: { charge, receipt } }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  if (!paymentStands(charge) || charge.charged === receipt?.total) return null;

  return (
    <Card tone="warning">
      <MoneyHeading
        icon="credit-card"
        tone="warning"
        title={t('rider.receipt.charged', { amount: money(charge.charged) })}
        at={charge.at}
      />
      <Text color="textMuted">
        {t(`rider.receipt.about.${receipt ? 'otherAmount' : charge.state}`)}
      </Text>
    </Card>
  );
}
