import classNames from 'classnames';
import { CircleAlert, CircleCheck } from 'lucide-react';
import { useToaster } from 'react-hot-toast/headless';
import { t } from '../../services/i18n.js';
import { TONES } from '../common/tones.js';

const KINDS = {
  success: {
    duration: 4000,
    tone: 'success',
    icon: <CircleCheck size={20} className="shrink-0 text-success-text" />,
  },
  error: {
    duration: 8000,
    tone: 'danger',
    icon: <CircleAlert size={20} className="shrink-0 text-danger-text" />,
  },
  // The library's plain toast is our warning.
  blank: {
    duration: 15_000,
    tone: 'warning',
    icon: <CircleAlert size={20} className="shrink-0 text-warning-text" />,
  },
};

// The library's own <Toaster> injects a style element, which the content security policy forbids.
export function Toasts() {
  const { toasts } = useToaster(KINDS);

  return (
    <div
      role="log"
      aria-label={t('layout.messages')}
      className="pointer-events-none fixed inset-x-4 bottom-6 z-40 flex flex-col-reverse items-center gap-2"
    >
      {toasts
        .filter(({ visible }) => visible)
        .map(({ id, type, message }) => (
          <p
            key={id}
            className={classNames(
              'flex max-w-md items-center gap-3 rounded-lg border-l-4 bg-surface px-4 py-3 text-sm font-medium shadow-raised transition starting:translate-y-2',
              TONES[KINDS[type].tone].stripe,
            )}
          >
            {KINDS[type].icon}
            {message}
          </p>
        ))}
    </div>
  );
}
