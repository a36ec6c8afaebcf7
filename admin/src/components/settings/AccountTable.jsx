import { formatDate } from '@tyari/common/format.js';
import { UserRoundCheck, UserRoundX, UsersRound } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useSession } from '../../hooks/useSession.js';
import { PhoneLink } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { Table } from '../common/Table.jsx';
import { deactivateAccountForm, reactivateAccount } from './settingsForms.js';

function AccountMenu({ account }) {
  const openForm = useFormModal();
  const { user } = useSession().data;
  if (account.id === user?.id) return <Pill tone="primary">You</Pill>;

  const item = account.deactivatedAt
    ? { label: 'Reactivate', icon: UserRoundCheck, onClick: () => reactivateAccount(account) }
    : {
        label: 'Deactivate',
        icon: UserRoundX,
        isDanger: true,
        onClick: () => openForm(deactivateAccountForm(account)),
      };
  return <RowMenu name={account.firstName} items={[item]} />;
}

const COLUMNS = [
  {
    header: 'Name',
    cell: ({ firstName }) => <span className="font-semibold wrap-anywhere">{firstName}</span>,
  },
  { header: 'Mobile number', cell: ({ phone }) => <PhoneLink phone={phone} /> },
  { header: 'Since', cell: ({ createdAt }) => formatDate(createdAt) },
  {
    header: 'Status',
    cell: ({ deactivatedAt }) =>
      deactivatedAt ? <Pill tone="danger">Deactivated</Pill> : <Pill tone="success">Active</Pill>,
  },
  { header: 'Actions', isActions: true, cell: (account) => <AccountMenu account={account} /> },
];

const BLANK = { icon: UsersRound, title: 'No more accounts', hint: 'Go back a page.' };

export function AccountTable({ list }) {
  return <Table label="Ops accounts" list={list} columns={COLUMNS} blank={BLANK} />;
}
