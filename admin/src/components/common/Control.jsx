import { Description, Field, Input, Label, Select, Textarea } from '@headlessui/react';
import classNames from 'classnames';
import { CalendarDays, ChevronDown } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { today } from '../../services/serverClock.js';
import { formatTypedDay } from '../../utils/format.js';

export const BOX =
  'w-full min-w-0 rounded-lg border border-outline bg-surface px-3 text-sm -outline-offset-1 placeholder:text-text-muted data-invalid:border-danger data-invalid:outline-danger';

/**
 * A browser's own date field puts the month first if the browser's language does. So the date is
 * typed as text, and the browser's field lies unseen over the icon, only to open its calendar.
 */
function DateBox({ day, max, onPick, offersToday, ...props }) {
  return (
    <div className="relative">
      <Input
        autoComplete="off"
        placeholder={t('form.date.placeholder')}
        className={classNames(BOX, 'h-11 pr-10')}
        {...props}
      />
      {offersToday && !day && (
        <button
          type="button"
          className="link absolute top-0 right-11 h-11 px-1 text-sm"
          onClick={() => onPick(formatTypedDay(today()))}
        >
          {t('form.date.today')}
        </button>
      )}
      <CalendarDays size={18} className="absolute top-3.25 right-3 text-text-muted" />
      <input
        type="date"
        aria-hidden
        tabIndex={-1}
        max={max}
        value={day ?? ''}
        className="absolute top-0 right-0 size-11 cursor-pointer opacity-0"
        onClick={({ target }) => target.showPicker()}
        onChange={({ target }) => onPick(formatTypedDay(target.value))}
      />
    </div>
  );
}

function Box({ type = 'text', options, ...props }) {
  if (type === 'date') return <DateBox {...props} />;
  // Likewise, a browser's own time field may ask for AM or PM.
  if (type === 'time') return <Box placeholder={t('form.time.placeholder')} {...props} />;
  if (options) {
    return (
      <div className="relative">
        <Select className={classNames(BOX, 'h-11 appearance-none truncate pr-9')} {...props}>
          {options.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </Select>
        <ChevronDown size={16} className="pointer-events-none absolute top-3.5 right-3" />
      </div>
    );
  }
  if (type === 'textarea') {
    return <Textarea rows={3} className={classNames(BOX, 'py-2.5')} {...props} />;
  }
  return (
    <Input
      type={type}
      autoComplete="off"
      className={classNames(BOX, 'h-11 file:mr-3 file:h-full file:font-semibold file:text-primary')}
      {...props}
    />
  );
}

/** The label above an input, and its error or hint below. */
export function Labelled({ label, hint, error, className, children }) {
  return (
    <Field className={classNames('flex min-w-0 flex-col gap-1', className)}>
      <Label className="text-sm font-medium">{label}</Label>
      {children}
      {error && (
        <Description role="alert" className="text-sm text-danger-text">
          {error}
        </Description>
      )}
      {hint && !error && <Description className="text-xs text-text-muted">{hint}</Description>}
    </Field>
  );
}

/** A labelled input, text area or (given `options`) drop-down, for forms and filters alike. */
export function Control({ label, hint, error, className, ...props }) {
  return (
    <Labelled label={label} hint={hint} error={error} className={className}>
      <Box invalid={Boolean(error)} {...props} />
    </Labelled>
  );
}
