import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { InlineError } from './Notice.js';

/** Asks before running `action`. It closes on success, and stays open with the reason on failure. */
export function ActionDialog({
  action,
  confirmLabel,
  dismissLabel,
  destructive,
  disabled,
  onClose,
  children,
  ...dialog
}) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => action(),
    onSuccess: () => onClose(),
  });
  return (
    <Dialog
      {...dialog}
      onDismiss={onClose}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            disabled={disabled}
            loading={isPending}
            onPress={() => mutate()}
          />
          <Button label={dismissLabel ?? t('app.cancel')} variant="text" onPress={onClose} />
        </>
      }
    >
      {children}
      <InlineError error={error} />
    </Dialog>
  );
}
