import { useReturnFocus } from '../../hooks/useReturnFocus.js';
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
            Keep editing
          </Button>
          <Button small variant="danger" onClick={onDiscard}>
            Discard
          </Button>
        </>
      }
    >
      Your changes are not saved.
    </Notice>
  );
}
