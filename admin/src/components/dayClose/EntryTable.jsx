import { ReceiptText } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatMoney, orErased } from '../../utils/format.js';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { Table } from '../common/Table.jsx';
import { PaymentState } from '../rides/RideStatus.jsx';

function kindCell({ kind, state }) {
  if (kind === 'refund') return <Pill>{t('dayClose.entries.refund')}</Pill>;
  if (kind === 'unpaid') return <Pill tone="warning">{t('payment.unpaid')}</Pill>;
  return state === 'refunded' ? (
    <Pill>{t('dayClose.entries.laterRefunded')}</Pill>
  ) : (
    <PaymentState state={state} />
  );
}

function amountCell({ kind, amount }) {
  if (kind === 'unpaid') return <s className="text-text-muted">{formatMoney(amount)}</s>;
  return `${kind === 'refund' ? '−' : ''}${formatMoney(amount)}`;
}

const COLUMNS = [
  {
    header: t('dayClose.entries.time'),
    cell: ({ at, rideId }) => <Moment at={at} rideId={rideId} />,
  },
  {
    header: t('common.driver'),
    cell: ({ driverName, plate }) => <TwoLines second={plate}>{orErased(driverName)}</TwoLines>,
  },
  { header: t('dayClose.entries.kind'), cell: kindCell },
  { header: t('common.receipt'), cell: ({ receiptNumber }) => receiptNumber },
  {
    header: t('dayClose.entries.reference'),
    alignEnd: true,
    cell: ({ approvalRef }) => approvalRef,
  },
  { header: t('dayClose.entries.amount'), alignEnd: true, cell: amountCell },
];

const BLANK = {
  icon: ReceiptText,
  title: t('dayClose.entries.empty.title'),
  hint: t('dayClose.entries.empty.hint'),
};

export function EntryTable(props) {
  return (
    <Table
      label={t('dayClose.entries.title')}
      columns={COLUMNS}
      rowKey={(entry) => entry.kind + entry.rideId}
      blank={BLANK}
      {...props}
    />
  );
}
