import { ShieldCheck } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';
import { eraseRecordForm } from '../drivers/driverForms.js';

function EraseButton({ request: { userId, name, role } }) {
  const openForm = useFormModal();
  if (role !== 'driver')
    return <span className="whitespace-nowrap text-text-muted">{t('deletions.automatic')}</span>;

  return (
    <Button small onClick={() => openForm(eraseRecordForm({ userId, fullName: name }))}>
      {t('drivers.erase.action')}
    </Button>
  );
}

const COLUMNS = [
  {
    header: t('deletions.person'),
    cell: ({ name, role }) => (
      <TwoLines second={role === 'driver' ? t('common.driver') : t('common.rider')}>
        <span className="font-semibold">{name ?? t('common.noName')}</span>
      </TwoLines>
    ),
  },
  { header: t('deletions.asked'), cell: ({ requestedAt }) => <Moment at={requestedAt} /> },
  { header: t('deletions.due'), cell: ({ dueAt }) => <Moment at={dueAt} /> },
  {
    header: t('table.actions'),
    isActions: true,
    cell: (request) => <EraseButton request={request} />,
  },
];

const BLANK = {
  icon: ShieldCheck,
  title: t('deletions.empty.title'),
  hint: t('deletions.empty.hint'),
};

export function DeletionTable({ list }) {
  return (
    <Table
      label={t('deletions.requests')}
      list={list}
      columns={COLUMNS}
      rowKey={(request) => request.userId}
      blank={BLANK}
    />
  );
}
