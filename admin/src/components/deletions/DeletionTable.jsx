import { ShieldCheck } from 'lucide-react';
import { Link } from 'react-router-dom';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { orNoName } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';
import { eraseRecordForm } from './deletionForms.js';

function EraseButton({ request }) {
  const openForm = useFormModal();
  if (request.role === 'rider' && !request.isHeld)
    return <span className="whitespace-nowrap text-text-muted">{t('deletions.automatic')}</span>;

  return (
    <Button small onClick={() => openForm(eraseRecordForm(request))}>
      {t('drivers.erase.action')}
    </Button>
  );
}

function heldForCell({ isHeld, heldFor }) {
  if (!isHeld) return null;
  return (
    heldFor.map((reason) => t(`deletions.hold.${reason}`)).join(', ') || t('deletions.settled')
  );
}

const COLUMNS = [
  {
    header: t('deletions.person'),
    cell: ({ userId, name, role }) => (
      <TwoLines second={role === 'driver' ? t('common.driver') : t('common.rider')}>
        {role === 'rider' ? (
          <Link to={`/riders/${userId}`} className="link">
            {orNoName(name)}
          </Link>
        ) : (
          <span className="font-semibold">{name}</span>
        )}
      </TwoLines>
    ),
  },
  { header: t('deletions.heldFor'), cell: heldForCell },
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
