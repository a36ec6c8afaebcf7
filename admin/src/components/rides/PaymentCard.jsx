import { formatDateTime, formatMoney } from '@tyari/common/format.js';
import { FileDown } from 'lucide-react';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { Facts } from '../common/Facts.jsx';
import { Pill } from '../common/Pill.jsx';
import { PaymentState } from './RideStatus.jsx';

function State({ ride: { payment, status, startedAt } }) {
  if (payment) return <PaymentState state={payment.state} />;
  return status === 'cancelled' && startedAt ? (
    <Pill tone="warning">Unpaid</Pill>
  ) : (
    <Pill>Not charged</Pill>
  );
}

export function PaymentCard({ ride }) {
  const { id, fare, payment, receipt } = ride;
  const lines = receipt?.lines.map(({ label, amount }) => [label, formatMoney(amount)]) ?? [];

  return (
    <Card title="Payment" action={<State ride={ride} />}>
      <Facts
        facts={{
          ...Object.fromEntries(lines),
          Fare: <strong className="text-base">{formatMoney(fare)}</strong>,
          'Card charged': payment && formatDateTime(payment.confirmedAt),
          'Approval reference': payment && (payment.approvalRef ?? 'Not given'),
          Receipt: receipt?.number,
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
          Download receipt
        </Button>
      )}
    </Card>
  );
}
