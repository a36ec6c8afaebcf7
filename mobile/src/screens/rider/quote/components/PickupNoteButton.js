import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Dialog } from '../../../../components/Dialog.js';
import { PickupNoteField } from '../../components/PickupNoteField.js';

export function PickupNoteButton({ note, onChange }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        label={t('rider.note.button')}
        icon={note.trim() ? 'check' : 'edit-note'}
        variant="secondary"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('rider.note.title')}
          message={t('rider.note.message')}
          onDismiss={close}
          actions={<Button label={t('app.done')} onPress={close} />}
        >
          <PickupNoteField value={note} onChangeText={onChange} />
        </Dialog>
      )}
    </>
  );
}
