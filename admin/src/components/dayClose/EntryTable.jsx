import { formatMoney } from '@tyari/common/format.js';
import { ReceiptText } from 'lucide-react';
import { orErased } from '../../utils/format.js';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { Table } from '../common/Table.jsx';
import { PaymentState } from '../rides/RideStatus.jsx';

function kindCell({ kind, state }) {
  if (kind === 'refund') return <Pill>Refund</Pill>;
  if (kind === 'unpaid') return <Pill tone="warning">Unpaid</Pill>;
  return state === 'refunded' ? <Pill>Paid, later refunded</Pill> : <PaymentState state={state} />;
}

function amountCell({ kind, amount }) {
  if (kind === 'unpaid') return <s className="text-text-muted">{formatMoney(amount)}</s>;
  return `${kind === 'refund' ? '−' : ''}${formatMoney(amount)}`;
}

const COLUMNS = [
  { header: 'Time', cell: ({ at, rideId }) => <Moment at={at} rideId={rideId} /> },
  {
    header: 'Driver',
    cell: ({ driverName, plate }) => <TwoLines second={plate}>{orErased(driverName)}</TwoLines>,
  },
  { header: 'Entry', cell: kindCell },
  { header: 'Receipt', cell: ({ receiptNumber }) => receiptNumber },
  { header: 'Approval ref.', alignEnd: true, cell: ({ approvalRef }) => approvalRef },
  { header: 'Amount', alignEnd: true, cell: amountCell },
];

const BLANK = { icon: ReceiptText, title: 'No entries', hint: 'Choose other dates above.' };

export function EntryTable(props) {
  return (
    <Table
      label="Entries"
      columns={COLUMNS}
      rowKey={(entry) => entry.kind + entry.rideId}
      blank={BLANK}
      {...props}
    />
  );
}
