import { PhoneCall } from 'lucide-react';
import { useEffect, useEffectEvent } from 'react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';
import { bookingForm } from './BookingForm.jsx';

const SHORTCUT = 'F2';

export function BookButton() {
  const openForm = useFormModal();
  const open = () => openForm(bookingForm());
  const onKey = useEffectEvent(({ key }) => {
    if (key === SHORTCUT && !document.querySelector('[role=dialog]')) open();
  });

  useEffect(() => {
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, []);

  return (
    <Button variant="primary" icon={PhoneCall} aria-keyshortcuts={SHORTCUT} onClick={open}>
      {t('booking.action')}
      <kbd aria-hidden className="rounded border px-1 font-sans text-xs pointer-coarse:hidden">
        {SHORTCUT}
      </kbd>
    </Button>
  );
}
