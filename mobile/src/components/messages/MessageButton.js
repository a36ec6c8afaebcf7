import { messageChoices } from '@tyari/common/rideMessages.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.js';
import { Dialog, useDialogAction } from '../Dialog.js';
import { IconButton } from '../IconButton.js';
import { InlineError } from '../Notice.js';

/** Opens the preset messages that the `sender`, a role, has for this ride. One tap sends one. */
export function MessageButton({ ride, sender, send }) {
  const { t } = useTranslation();
  // The dialog closes once the ride holds the message, even if the reply is lost, or has a new car.
  const turn = `${ride.driverId}:${ride.messages?.findLast(({ from }) => from === sender)?.at}`;
  const [openFor, setOpenFor] = useState(null);
  const choices = messageChoices(sender, ride);
  if (choices.length === 0) return null;

  const title = t(`messages.title.${sender}`);
  return (
    <>
      <IconButton icon="forum" color="primary" label={title} onPress={() => setOpenFor(turn)} />
      {openFor === turn && (
        <MessageDialog
          title={title}
          choices={choices}
          send={(code) => send(ride.id, code)}
          onClose={() => setOpenFor(null)}
        />
      )}
    </>
  );
}

function MessageDialog({ title, choices, send, onClose }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables, error } = useDialogAction(send, onClose);
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          {choices.map((code) => (
            <Button
              key={code}
              label={t(`ride.message.${code}`)}
              variant="secondary"
              loading={isPending && code === variables}
              disabled={isPending && code !== variables}
              onPress={() => mutate(code)}
            />
          ))}
          <Button label={t('app.close')} variant="text" disabled={isPending} onPress={onClose} />
        </>
      }
    >
      <InlineError error={error} />
    </Dialog>
  );
}
