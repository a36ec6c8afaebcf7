import classNames from 'classnames';

/** `flush` lets a table, list or map run to the card's edges. */
export function Card({ title, subtitle, action, flush = false, className, children }) {
  return (
    <section
      className={classNames('min-w-0 overflow-hidden rounded-xl bg-surface shadow-card', className)}
    >
      {title && (
        <div className="flex flex-wrap items-start justify-between gap-x-4 gap-y-2 p-4">
          <div className="flex-1 basis-36">
            <h2 className="font-semibold">{title}</h2>
            {subtitle && <p className="mt-0.5 text-sm text-text-muted">{subtitle}</p>}
          </div>
          {action}
        </div>
      )}
      {flush ? children : <div className={title ? 'px-4 pb-4' : 'p-4'}>{children}</div>}
    </section>
  );
}
