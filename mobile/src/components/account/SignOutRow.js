import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { ActionDialog } from '../ActionDialog.js';
import { DialogRow } from '../DialogRow.js';

/** `blockedBy` is a sentence that says why the user cannot sign out right now. */
export function SignOutRow({ blockedBy }) {
  const { t } = useTranslation();
  return (
    <DialogRow
      icon="logout"
      title={t('account.signOut.action')}
      dialog={SignOutDialog}
      dialogProps={{ blockedBy }}
    />
  );
}

function SignOutDialog({ blockedBy, onClose }) {
  const { t } = useTranslation();
  const { account } = useServices();
  return (
    <ActionDialog
      title={t('account.signOut.title')}
      message={blockedBy || t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      disabled={Boolean(blockedBy)}
      action={account.signOut}
      onClose={onClose}
    />
  );
}
