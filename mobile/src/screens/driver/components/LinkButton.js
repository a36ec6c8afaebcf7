import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';

/** Opens another app with `open`, and shows `failure` if that can't be done. */
export function LinkButton({ open, failure, ...button }) {
  const { t } = useTranslation();
  const { mutate, isError, reset } = useMutation({ mutationFn: open });
  return (
    <>
      <Button variant="secondary" size="small" onPress={() => mutate()} {...button} />
      {isError && (
        <Dialog
          title={button.label}
          message={failure}
          onDismiss={reset}
          actions={<Button label={t('app.close')} onPress={reset} />}
        />
      )}
    </>
  );
}
