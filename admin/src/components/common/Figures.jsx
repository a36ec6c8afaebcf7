import classNames from 'classnames';
import { TONES } from './tones.js';

/** A row of stat cards. Figures that are false are left out. */
export function Figures({ figures }) {
  return (
    <div className="grid grid-cols-2 gap-2 sm:gap-4 xl:auto-cols-fr xl:grid-flow-col xl:grid-cols-none">
      {figures.filter(Boolean).map(({ label, value, note, tone, icon: Icon }) => (
        <div
          key={label}
          role="group"
          aria-label={label}
          className="flex items-start justify-between gap-3 rounded-xl bg-surface p-4 shadow-card max-xl:last:odd:col-span-2"
        >
          <div>
            <p className="text-sm font-medium text-text-muted">{label}</p>
            <p className="mt-1 text-xl font-bold wrap-anywhere sm:text-[28px] sm:leading-9">
              {value}
            </p>
            <p className="mt-1 text-sm text-text-muted">{note}</p>
          </div>
          <span className={classNames('rounded-full p-2.5 max-sm:hidden', TONES[tone].tinted)}>
            <Icon size={20} />
          </span>
        </div>
      ))}
    </div>
  );
}
