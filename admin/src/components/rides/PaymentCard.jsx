import { FileDown } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatDateTime, formatMoney } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { Facts } from '../common/Facts.jsx';
import { Pill } from '../common/Pill.jsx';
import { PaymentState } from './RideStatus.jsx';

function State({ ride: { payment, status, startedAt } }) {
  if (payment) return <PaymentState state={payment.state} />;
  return status === 'cancelled' && startedAt ? (
    <Pill tone="warning">{t('payment.unpaid')}</Pill>
  ) : (
    <Pill>{t('payment.notCharged')}</Pill>
  );
}

export function PaymentCard({ ride }) {
  const { id, fare, payment, receipt } = ride;
  const lines =
    receipt?.lines.map(({ code, amount }) => [t(`ride.fare.${code}`), formatMoney(amount)]) ?? [];

  return (
    <Card title={t('payment.title')} action={<State ride={ride} />}>
      <Facts
        facts={{
          ...Object.fromEntries(lines),
          [t('common.fare')]: <strong className="text-base">{formatMoney(fare)}</strong>,
          [t('payment.chargedAt')]: payment && formatDateTime(payment.confirmedAt),
          [t('payment.reference')]: payment && (payment.approvalRef ?? t('common.notGiven')),
          [t('common.receipt')]: receipt?.number,
        }}
      />
      {receipt && (
        <Button
          as="a"
          href={`/rides/${id}/receipt.pdf`}
          download
          icon={FileDown}
          className="mt-4 w-full"
        >
          {t('payment.download')}
        </Button>
      )}
    </Card>
  );
}
