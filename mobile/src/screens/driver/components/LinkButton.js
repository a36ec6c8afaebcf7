import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';

/** Opens another app. It sits where an error has no room, so any `problem` gets a dialog. */
export function LinkButton({ open, problem, ...button }) {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const close = () => setTried(false);

  function press() {
    open();
    setTried(true);
  }

  return (
    <>
      <Button variant="secondary" size="small" onPress={press} {...button} />
      {tried && problem && (
        <Dialog
          title={button.label}
          message={problem}
          onDismiss={close}
          actions={<Button label={t('app.close')} onPress={close} />}
        />
      )}
    </>
  );
}
