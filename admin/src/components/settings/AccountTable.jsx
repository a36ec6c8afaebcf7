import { KeyRound, Trash2, UserRoundCheck, UserRoundX, UsersRound } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useUser } from '../../hooks/useSession.js';
import { t } from '../../services/i18n.js';
import { formatDate } from '../../utils/format.js';
import { PhoneLink } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { Table } from '../common/Table.jsx';
import { eraseRecordForm } from '../deletions/deletionForms.js';
import { accessForm, deactivateAccountForm, reactivateAccount } from './settingsForms.js';

function AccountName({ account: { id, firstName } }) {
  const isOwn = useUser().id === id;

  return (
    <div className="flex flex-wrap items-center gap-2 font-semibold wrap-anywhere">
      {firstName} {isOwn && <Pill tone="primary">{t('accounts.you')}</Pill>}
    </div>
  );
}

function AccountMenu({ account }) {
  const openForm = useFormModal();
  const isOwn = useUser().id === account.id;

  const changeAccess = {
    label: t('access.change.action'),
    icon: KeyRound,
    onClick: () => openForm(accessForm(account)),
  };
  const switchOnOrOff = account.deactivatedAt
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
  const erase = account.deactivatedAt && {
    label: t('drivers.erase.action'),
    icon: Trash2,
    isDanger: true,
    onClick: () =>
      openForm(eraseRecordForm({ userId: account.id, name: account.firstName, role: 'ops' })),
  };
  return (
    <RowMenu name={account.firstName} items={[changeAccess, !isOwn && switchOnOrOff, erase]} />
  );
}

const COLUMNS = [
  {
    header: t('common.name'),
    cell: (account) => <AccountName account={account} />,
  },
  { header: t('form.mobile.label'), cell: ({ phone }) => <PhoneLink phone={phone} /> },
  { header: t('access.label'), cell: ({ access }) => t(`access.level.${access}`) },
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
