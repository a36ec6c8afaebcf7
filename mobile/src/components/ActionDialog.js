import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { Dialog, useDialogAction } from './Dialog.js';
import { Stack } from './Layout.js';
import { InlineError } from './Notice.js';

/** Asks before running `action`. It closes on success, and stays open with the reason on failure. */
export function ActionDialog({ title, message, children, ...confirmation }) {
  return (
    <Dialog title={title} message={message} onDismiss={confirmation.onClose}>
      {children}
      <Confirmation {...confirmation} />
    </Dialog>
  );
}

/** The foot of an ActionDialog, for a Dialog that has more than one page. */
export function Confirmation({
  action,
  confirmLabel,
  dismissLabel,
  destructive,
  disabled,
  onClose,
  onDone = onClose,
}) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDialogAction(action, onDone);
  return (
    <>
      <InlineError error={error} />
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          disabled={disabled}
          loading={isPending}
          onPress={() => mutate()}
        />
        <Button
          label={dismissLabel ?? t('app.cancel')}
          variant="text"
          disabled={isPending}
          onPress={onClose}
        />
      </Stack>
    </>
  );
}
