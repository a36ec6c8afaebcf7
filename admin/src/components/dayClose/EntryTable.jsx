import { ReceiptText } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { orErased } from '../../utils/format.js';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';
import { EntryAmount, EntryKind } from './entryCells.jsx';

const COLUMNS = [
  {
    header: t('dayClose.entries.time'),
    cell: ({ at, rideId }) => <Moment at={at} rideId={rideId} />,
  },
  {
    header: t('common.driver'),
    cell: ({ driverName, plate }) => <TwoLines second={plate}>{orErased(driverName)}</TwoLines>,
  },
  {
    header: t('dayClose.entries.kind'),
    cell: (entry) => (
      <TwoLines second={entry.reason}>
        <EntryKind entry={entry} />
      </TwoLines>
    ),
  },
  {
    header: t('dayClose.entries.document'),
    cell: (entry) => (
      <span className="whitespace-nowrap">{entry.creditNoteNumber ?? entry.receiptNumber}</span>
    ),
  },
  {
    header: t('dayClose.entries.reference'),
    alignEnd: true,
    cell: ({ approvalRef }) => approvalRef,
  },
  {
    header: t('dayClose.entries.amount'),
    alignEnd: true,
    cell: (entry) => <EntryAmount entry={entry} />,
  },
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
      rowKey={(entry) => entry.id ?? entry.rideId}
      blank={BLANK}
      {...props}
    />
  );
}
