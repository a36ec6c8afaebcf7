import { useReturnFocus } from '../../hooks/useReturnFocus.js';
import { t } from '../../services/i18n.js';
import { Button } from './Button.jsx';
import { Notice } from './Notice.jsx';

export function DiscardQuestion({ onKeep, onDiscard }) {
  useReturnFocus();

  return (
    <Notice
      tone="warning"
      actions={
        <>
          <Button small autoFocus onClick={onKeep}>
            {t('form.keepEditing')}
          </Button>
          <Button small variant="danger" onClick={onDiscard}>
            {t('form.discard')}
          </Button>
        </>
      }
    >
      {t('form.unsaved')}
    </Notice>
  );
}
