import classNames from 'classnames';
import { CircleAlert, CircleCheck } from 'lucide-react';
import { useToaster } from 'react-hot-toast/headless';
import { t } from '../../services/i18n.js';
import { TONES } from '../common/tones.js';

const DURATIONS = { success: { duration: 4000 }, error: { duration: 8000 } };

// The library's own <Toaster> injects a style element, which the content security policy forbids.
export function Toasts() {
  const { toasts } = useToaster(DURATIONS);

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
              TONES[type === 'error' ? 'danger' : 'success'].stripe,
            )}
          >
            {type === 'error' ? (
              <CircleAlert size={20} className="shrink-0 text-danger-text" />
            ) : (
              <CircleCheck size={20} className="shrink-0 text-success-text" />
            )}
            {message}
          </p>
        ))}
    </div>
  );
}
