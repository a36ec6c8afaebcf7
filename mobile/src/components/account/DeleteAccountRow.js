import { ERASED_WITHIN_DAYS } from '@tyari/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { ActionDialog } from '../ActionDialog.js';
import { Field } from '../Field.js';
import { DialogRow } from '../DialogRow.js';

/** `blockedBy` says why it cannot be done right now. `message` replaces the words for riders. */
export function DeleteAccountRow(props) {
  const { t } = useTranslation();
  return (
    <DialogRow
      icon="delete-outline"
      tone="danger"
      title={t('account.deletion.action')}
      dialog={DeletionDialog}
      dialogProps={props}
    />
  );
}

function DeletionDialog({ blockedBy, message, onClose }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const [typed, setTyped] = useState('');
  const word = t('account.deletion.word');
  return (
    <ActionDialog
      title={t('account.deletion.title')}
      message={blockedBy || message || t('account.deletion.message', { days: ERASED_WITHIN_DAYS })}
      confirmLabel={t('account.deletion.confirm')}
      destructive
      disabled={Boolean(blockedBy) || typed.trim().toUpperCase() !== word}
      action={account.requestDeletion}
      onClose={onClose}
    >
      {!blockedBy && (
        <Field
          label={t('account.deletion.prompt', { word })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      )}
    </ActionDialog>
  );
}
