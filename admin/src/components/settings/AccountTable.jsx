import { UserRoundCheck, UserRoundX, UsersRound } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useSession } from '../../hooks/useSession.js';
import { t } from '../../services/i18n.js';
import { formatDate } from '../../utils/format.js';
import { PhoneLink } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { Table } from '../common/Table.jsx';
import { deactivateAccountForm, reactivateAccount } from './settingsForms.js';

function AccountMenu({ account }) {
  const openForm = useFormModal();
  const { user } = useSession().data;
  if (account.id === user?.id) return <Pill tone="primary">{t('accounts.you')}</Pill>;

  const item = account.deactivatedAt
    ? {
        label: t('common.reactivate'),
        icon: UserRoundCheck,
        onClick: () => reactivateAccount(account),
      }
    : {
        label: t('common.deactivate'),
        icon: UserRoundX,
        isDanger: true,
        onClick: () => openForm(deactivateAccountForm(account)),
      };
  return <RowMenu name={account.firstName} items={[item]} />;
}

const COLUMNS = [
  {
    header: t('common.name'),
    cell: ({ firstName }) => <span className="font-semibold wrap-anywhere">{firstName}</span>,
  },
  { header: t('form.mobile.label'), cell: ({ phone }) => <PhoneLink phone={phone} /> },
  { header: t('accounts.since'), cell: ({ createdAt }) => formatDate(createdAt) },
  {
    header: t('common.status'),
    cell: ({ deactivatedAt }) =>
      deactivatedAt ? (
        <Pill tone="danger">{t('common.deactivated')}</Pill>
      ) : (
        <Pill tone="success">{t('accounts.active')}</Pill>
      ),
  },
  {
    header: t('table.actions'),
    isActions: true,
    cell: (account) => <AccountMenu account={account} />,
  },
];

const BLANK = {
  icon: UsersRound,
  title: t('accounts.empty.title'),
  hint: t('accounts.empty.hint'),
};

export function AccountTable({ list }) {
  return <Table label={t('accounts.title')} list={list} columns={COLUMNS} blank={BLANK} />;
}
