import { ShieldCheck } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { Button } from '../common/Button.jsx';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';

const releaseForm = ({ userId, name }) => ({
  title: `Release the record of ${name}?`,
  description:
    'Their name, numbers and photo are erased now, also from past rides and the change log. This cannot be undone, so finish payroll and the day close first.',
  submitLabel: 'Release and erase',
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/deletions/${userId}/release`), 'Record erased.'),
});

function Release({ request }) {
  const openForm = useFormModal();
  if (request.role !== 'driver')
    return <span className="whitespace-nowrap text-text-muted">Automatic</span>;

  return (
    <Button small onClick={() => openForm(releaseForm(request))}>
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
