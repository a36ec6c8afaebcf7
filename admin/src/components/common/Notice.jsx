import classNames from 'classnames';
import { TONES } from './tones.js';

export function Notice({ tone = 'danger', actions, className, children }) {
  return (
    <div
      role={tone === 'primary' ? 'status' : 'alert'}
      className={classNames(
        'flex flex-wrap items-center justify-between gap-3 rounded-lg border-l-4 px-4 py-3 text-sm',
        TONES[tone].tinted,
        TONES[tone].stripe,
        className,
      )}
    >
      <p className="min-w-0 wrap-anywhere">{children}</p>
      {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
    </div>
  );
}
