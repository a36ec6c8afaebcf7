import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { useUser } from '../../hooks/useUser.js';
import { ActionDialog } from '../ActionDialog.js';
import { DialogRow } from '../DialogRow.js';
import { FirstNameField } from './FirstNameField.js';

export function EditNameRow() {
  const { t } = useTranslation();
  return <DialogRow icon="edit" title={t('account.editName')} dialog={EditNameDialog} />;
}

function EditNameDialog({ onClose }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const [name, setName] = useState(useUser().firstName);
  return (
    <ActionDialog
      title={t('account.editName')}
      confirmLabel={t('app.save')}
      disabled={!name.trim()}
      action={() => account.rename(name.trim())}
      onClose={onClose}
    >
      <FirstNameField
        value={name}
        onChangeText={setName}
        error={!name.trim() && t('account.firstNameMissing')}
      />
    </ActionDialog>
  );
}
