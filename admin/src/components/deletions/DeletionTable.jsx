import { ShieldCheck } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { Button } from '../common/Button.jsx';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';
import { releaseRecordForm } from '../drivers/driverForms.js';

function Release({ request: { userId, name, role } }) {
  const openForm = useFormModal();
  if (role !== 'driver')
    return <span className="whitespace-nowrap text-text-muted">Automatic</span>;

  return (
    <Button small onClick={() => openForm(releaseRecordForm({ userId, fullName: name }))}>
      Release record
    </Button>
  );
}

const COLUMNS = [
  {
    header: 'Person',
    cell: ({ name, role }) => (
      <TwoLines second={role === 'driver' ? 'Driver' : 'Rider'}>
        <span className="font-semibold">{name ?? 'No name given'}</span>
      </TwoLines>
    ),
  },
  { header: 'Asked', cell: ({ requestedAt }) => <Moment at={requestedAt} /> },
  { header: 'Due', cell: ({ dueAt }) => <Moment at={dueAt} /> },
  { header: 'Actions', isActions: true, cell: (request) => <Release request={request} /> },
];

const BLANK = {
  icon: ShieldCheck,
  title: 'No deletion is waiting',
  hint: 'People ask for it under Account in the app. A request leaves this list once it is carried out.',
};

export function DeletionTable({ list }) {
  return (
    <Table
      label="Deletion requests"
      list={list}
      columns={COLUMNS}
      rowKey={(request) => request.userId}
      blank={BLANK}
    />
  );
}
