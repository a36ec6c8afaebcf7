import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Dialog } from '../../../../components/Dialog.js';
import { Field } from '../../../../components/Field.js';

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
          <Field
            label={t('rider.note.title')}
            labelHidden
            autoFocus
            multiline
            placeholder={t('rider.note.example')}
            hint={`${note.length}/${MAX_LENGTH.pickupNote}`}
            maxLength={MAX_LENGTH.pickupNote}
            value={note}
            onChangeText={onChange}
          />
        </Dialog>
      )}
    </>
  );
}
