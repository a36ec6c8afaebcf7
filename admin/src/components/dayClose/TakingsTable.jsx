import { ReceiptText } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatMoney, orErased } from '../../utils/format.js';
import { Plate } from '../common/Plate.jsx';
import { Table } from '../common/Table.jsx';

const COLUMNS = [
  { header: t('common.driver'), cell: (row) => orErased(row.driverName) },
  { header: t('common.car'), cell: (row) => <Plate plate={row.plate} /> },
  { header: t('dayClose.takings.payments'), alignEnd: true, cell: (row) => row.charges },
  { header: t('dayClose.charged'), alignEnd: true, cell: (row) => formatMoney(row.charged) },
  {
    header: t('payment.state.refunded'),
    alignEnd: true,
    cell: (row) => (row.refunds ? formatMoney(row.refunded) : null),
  },
  {
    header: t('dayClose.takings.net'),
    alignEnd: true,
    cell: (row) => <strong>{formatMoney(row.net)}</strong>,
  },
  {
    header: t('payment.kind.unpaid'),
    alignEnd: true,
    cell: (row) => (row.unpaidRides ? formatMoney(row.unpaid) : null),
  },
  {
    header: t('payment.kind.waived'),
    alignEnd: true,
    cell: (row) => (row.waivedRides ? formatMoney(row.waived) : null),
  },
];

const BLANK = {
  icon: ReceiptText,
  title: t('dayClose.takings.empty.title'),
  hint: t('dayClose.takings.empty.hint'),
};

export function TakingsTable({ list }) {
  return (
    <Table
      label={t('dayClose.takings.label')}
      list={list}
      columns={COLUMNS}
      rowKey={(row) => row.driverId + row.plate}
      blank={BLANK}
    />
  );
}
