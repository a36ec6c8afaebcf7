import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';
import { IconButton } from '../../../components/IconButton.js';

// With larger text, the label would push the screen's title or the next button aside.
const LARGEST_LABEL_SCALE = 1.3;

/** Opens another app. It sits where an error has no room, so any `problem` gets a dialog. */
export function LinkButton({ open, problem, iconOnly, iconColor = 'primary', ...button }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [tried, setTried] = useState(false);
  const close = () => setTried(false);

  function press() {
    open();
    setTried(true);
  }

  return (
    <>
      {iconOnly || fontScale > LARGEST_LABEL_SCALE ? (
        <IconButton color={iconColor} onPress={press} {...button} />
      ) : (
        <Button variant="secondary" size="small" onPress={press} {...button} />
      )}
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
