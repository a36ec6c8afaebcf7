import classNames from 'classnames';
import { TONES } from './tones.js';

export function Pill({ tone = 'neutral', icon: Icon, children }) {
  return (
    <span
      className={classNames(
        'inline-flex shrink-0 items-center gap-1 rounded-xl px-2.5 py-1 text-xs font-semibold max-md:max-w-full md:whitespace-nowrap',
        TONES[tone].tinted,
      )}
    >
      {Icon && <Icon size={14} />}
      {children}
    </span>
  );
}
