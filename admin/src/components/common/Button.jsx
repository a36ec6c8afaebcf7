import classNames from 'classnames';
import { LoaderCircle } from 'lucide-react';

const VARIANTS = {
  primary: 'bg-primary text-on-primary',
  danger: 'bg-danger-text text-on-primary',
  outline: 'border bg-surface text-text',
  chosen: 'border border-primary bg-primary-tint text-primary',
  quiet: 'text-text-muted hover:bg-surface-muted',
};

/** With no children it is an icon button, named by `label`. `as` makes it a link or a menu's. */
export function Button({
  as: Element = 'button',
  variant = 'outline',
  small = false,
  busy = false,
  icon,
  label,
  className,
  children,
  ...props
}) {
  const Icon = busy ? LoaderCircle : icon;

  return (
    <Element
      type={Element === 'button' ? 'button' : undefined}
      aria-label={label}
      title={children ? undefined : label}
      className={classNames(
        'inline-flex shrink-0 items-center justify-center gap-2 rounded-lg text-sm font-semibold whitespace-nowrap transition hover:brightness-95 active:brightness-90 disabled:pointer-events-none disabled:opacity-50',
        small ? 'h-9 min-w-9 pointer-coarse:h-11 pointer-coarse:min-w-11' : 'h-11 min-w-11',
        children && (small ? 'px-3' : 'px-4'),
        VARIANTS[variant],
        className,
      )}
      {...props}
    >
      {Icon && <Icon size={small ? 16 : 18} className={classNames({ 'animate-spin': busy })} />}
      {children}
    </Element>
  );
}
