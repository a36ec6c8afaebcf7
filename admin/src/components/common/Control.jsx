import { Description, Field, Input, Label, Select, Textarea } from '@headlessui/react';
import classNames from 'classnames';
import { ChevronDown } from 'lucide-react';

const BOX =
  'w-full min-w-0 rounded-lg border border-outline bg-surface px-3 text-sm -outline-offset-1 placeholder:text-text-muted data-invalid:border-danger data-invalid:outline-danger';

function Box({ type = 'text', options, ...props }) {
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

/** A labelled input, text area or (given `options`) drop-down, for forms and filters alike. */
export function Control({ label, hint, error, className, ...props }) {
  return (
    <Field className={classNames('flex min-w-0 flex-col gap-1', className)}>
      <Label className="text-sm font-medium">{label}</Label>
      <Box invalid={Boolean(error)} {...props} />
      {error && (
        <Description role="alert" className="text-sm text-danger-text">
          {error}
        </Description>
      )}
      {hint && !error && <Description className="text-xs text-text-muted">{hint}</Description>}
    </Field>
  );
}
