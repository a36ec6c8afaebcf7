import { paymentStands } from '@tyari/common/ledger.js';
import { Ban, FileDown, PencilLine, Undo2 } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { language } from '../../services/language.js';
import { formatDateTime, formatMoney } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { Facts } from '../common/Facts.jsx';
import { Pill } from '../common/Pill.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { EntryAmount, EntryKind, isPayment, isUncollected } from '../dayClose/entryCells.jsx';
import { refundForm, reverseForm, slipAmountForm } from './paymentForms.js';
import { PaymentState } from './PaymentState.jsx';

const pdfLink = (rideId, file, number) => ({
  href: `/rides/${rideId}/${file}.pdf?${new URLSearchParams({ number, language })}`,
  download: true,
});

function State({ charge, entries }) {
  if (!charge && entries.length === 0) return <Pill>{t('payment.notCharged')}</Pill>;
  const uncollected = entries.find(isUncollected);
  if (uncollected) return <EntryKind entry={uncollected} />;
  return charge && <PaymentState state={charge.state} />;
}

function Corrections({ ride }) {
  const openForm = useFormModal();
  const item = (label, icon, form) => ({
    label,
    icon,
    needs: 'manage',
    onClick: () => openForm(form(ride)),
  });
  const items = [
    Number(ride.charge.net) > 0 && item(t('payment.refund.action'), Undo2, refundForm),
    item(t('payment.slipAmount.action'), PencilLine, slipAmountForm),
    Number(ride.charge.refunded) === 0 && {
      ...item(t('payment.reverse.action'), Ban, reverseForm),
      isDanger: true,
    },
  ];
  return <RowMenu name={t('payment.thisPayment')} items={items} />;
}

function Entry({ entry }) {
  const { kind, at, plate, reason, rideId } = entry;
  const [file, number] =
    kind === 'charge' ? ['receipt', entry.receiptNumber] : ['credit-note', entry.creditNoteNumber];

  return (
    <li className="flex flex-col items-start gap-1 py-3">
      <p className="flex w-full justify-between gap-4 font-medium">
        {t(`payment.kind.${kind}`)}
        <span className="shrink-0">
          <EntryAmount entry={entry} />
        </span>
      </p>
      <p className="wrap-anywhere text-text-muted">
        {[formatDateTime(at), plate, reason].filter(Boolean).join(' · ')}
      </p>
      {number && (
        <Button
          as="a"
          small
          icon={FileDown}
          label={t('payment.downloadNumber', { number })}
          {...pdfLink(rideId, file, number)}
        >
          {number}
        </Button>
      )}
    </li>
  );
}

export function PaymentCard({ ride, entries }) {
  const { id, fare, payment, receipt } = ride;
  const isPaid = paymentStands(payment);
  const history = entries.filter(({ kind }) => kind !== 'unpaid');
  const isCorrected = !history.every(isPayment);
  const netCents = history.reduce(
    (sum, { charged, refunded }) => sum + Math.round(100 * (charged - refunded)),
    0,
  );
  const lines =
    receipt?.lines.map(({ code, amount }) => [t(`ride.fare.${code}`), formatMoney(amount)]) ?? [];

  return (
    <Card
      title={t('payment.title')}
      action={
        <div className="flex h-6 items-center gap-1">
          <State charge={ride.charge} entries={entries} />
          {isPaid && <Corrections ride={ride} />}
        </div>
      }
    >
      <Facts
        facts={{
          ...Object.fromEntries(lines),
          [t('common.fare')]: <strong className="text-base">{formatMoney(fare)}</strong>,
          [t('payment.chargedAt')]: isPaid && formatDateTime(payment.confirmedAt),
          [t('payment.reference')]: isPaid && (payment.approvalRef ?? t('common.notGiven')),
          [t('common.receipt')]: !isCorrected && receipt?.number,
        }}
      />
      {isCorrected && (
        <>
          <ol className="mt-4 mb-3 divide-y border-y text-sm">
            {history.map((entry) => (
              <Entry key={entry.id ?? entry.kind} entry={entry} />
            ))}
          </ol>
          <Facts
            facts={{
              [t('payment.net')]: <strong>{formatMoney((netCents / 100).toFixed(2))}</strong>,
            }}
          />
        </>
      )}
      {receipt && !isCorrected && (
        <Button
          as="a"
          icon={FileDown}
          className="mt-4 w-full"
          {...pdfLink(id, 'receipt', receipt.number)}
        >
          {t('payment.download')}
        </Button>
      )}
    </Card>
  );
}
