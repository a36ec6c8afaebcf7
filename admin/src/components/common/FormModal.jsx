import { Description, Dialog, DialogBackdrop, DialogPanel, DialogTitle } from '@headlessui/react';
import classNames from 'classnames';
import { X } from 'lucide-react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { t } from '../../services/i18n.js';
import { Button } from './Button.jsx';
import { DiscardQuestion } from './DiscardQuestion.jsx';
import { Form } from './Form.jsx';

/**
 * The admin's one modal: a `Form` that closes once it is sent. With no fields it asks yes or no. The
 * browser's Back leads to `onBack`, or to `onStay` if it cannot close yet. If `onSubmit` answers
 * `{ nextForm }`, that goes to `onNext` and the modal stays. A form that is more
 * than a list of fields gives its own `body`.
 */
export function FormModal({
  title,
  description,
  fields = [],
  body: Body = Form,
  isWide = false,
  onSubmit,
  onNext,
  onClose,
  onBack,
  onStay,
  ...form
}) {
  const [{ isDirty, isSubmitting }, setFormState] = useState({});
  const [isAsking, setIsAsking] = useState(false);
  const panel = useRef(null);
  // Closing would not stop a request that is under way, though it would seem to.
  const mayClose = !isDirty && !isSubmitting;
  const leave = () => (mayClose ? onClose() : setIsAsking(!isSubmitting));

  const goBack = useEffectEvent(() => {
    if (mayClose) return onBack();
    onStay();
    return leave();
  });

  useEffect(() => {
    window.addEventListener('popstate', goBack);
    return () => window.removeEventListener('popstate', goBack);
  }, []);

  function keepEditing() {
    setIsAsking(false);
    panel.current.querySelector('[name]').focus();
  }

  return (
    <Dialog
      open
      onClose={isAsking ? keepEditing : leave}
      className="fixed inset-0 z-30 flex overflow-y-auto p-2 sm:p-4"
    >
      <DialogBackdrop className="fixed inset-0 bg-scrim" />
      <DialogPanel
        ref={panel}
        className={classNames(
          'relative m-auto flex w-full flex-col gap-4 rounded-xl bg-surface p-4 shadow-raised sm:p-6',
          isWide ? 'max-w-5xl' : 'max-w-xl',
        )}
      >
        <div className="flex items-start justify-between gap-4">
          <div className="min-w-0 wrap-anywhere">
            <DialogTitle className="text-xl font-bold">{title}</DialogTitle>
            {description && (
              <Description className="mt-1 text-sm text-text-muted">{description}</Description>
            )}
          </div>
          <Button small variant="quiet" icon={X} label={t('common.close')} onClick={leave} />
        </div>
        {isAsking && !isSubmitting && <DiscardQuestion onKeep={keepEditing} onDiscard={onClose} />}
        <Body
          {...form}
          fields={fields.map((field, index) => ({ ...field, autoFocus: index === 0 }))}
          onStateChange={setFormState}
          onCancel={leave}
          onSubmit={async (values, sending) => {
            const outcome = await onSubmit(values, sending);
            if (outcome?.nextForm) onNext(outcome.nextForm);
            else onClose();
          }}
        />
      </DialogPanel>
    </Dialog>
  );
}
