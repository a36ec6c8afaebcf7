import { formatMoney } from '@tyari/common/format.js';
import { ReceiptText } from 'lucide-react';
import { formatBalance, orErased } from '../../utils/format.js';
import { Plate } from '../common/Plate.jsx';
import { Table } from '../common/Table.jsx';

const COLUMNS = [
  { header: 'Driver', cell: (row) => orErased(row.driverName) },
  { header: 'Car', cell: (row) => <Plate plate={row.plate} /> },
  { header: 'Payments', alignEnd: true, cell: (row) => row.charges },
  { header: 'Charged', alignEnd: true, cell: (row) => formatMoney(row.charged) },
  {
    header: 'Refunded',
    alignEnd: true,
    cell: (row) => (row.refunds ? formatMoney(row.refunded) : null),
  },
  { header: 'Net', alignEnd: true, cell: (row) => <strong>{formatBalance(row.net)}</strong> },
  {
    header: 'Unpaid',
    alignEnd: true,
    cell: (row) => (row.unpaidRides ? formatMoney(row.unpaid) : null),
  },
];

const BLANK = {
  icon: ReceiptText,
  title: 'No takings',
  hint: 'No card was charged or refunded on these dates.',
};

export function TakingsTable({ list }) {
  return (
    <Table
      label="Takings"
      list={list}
      columns={COLUMNS}
      rowKey={(row) => row.driverId + row.plate}
      blank={BLANK}
    />
  );
}
