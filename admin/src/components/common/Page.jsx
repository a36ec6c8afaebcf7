import classNames from 'classnames';
import { useAlerts } from '../../hooks/useAlerts.js';
import { t } from '../../services/i18n.js';

export function Page({ title, subtitle, above, badge, actions, className, children }) {
  const alertCount = useAlerts().data?.alerts.length;

  return (
    <div className={classNames('flex flex-col gap-4 p-4 lg:p-6', className)}>
      <title>{`${alertCount ? `(${alertCount}) ` : ''}${title} · ${t('common.product')}`}</title>
      <header className="flex flex-wrap items-end justify-between gap-4">
        <div className="min-w-0 flex-1 basis-72">
          {above}
          <div className="flex flex-wrap items-center gap-3">
            <h1 className="text-2xl font-bold wrap-anywhere">{title}</h1>
            {badge}
          </div>
          <p className="mt-1 text-sm text-text-muted">{subtitle}</p>
        </div>
        {actions && (
          <div className="flex flex-wrap items-end gap-2 empty:hidden max-sm:w-full max-sm:*:grow">
            {actions}
          </div>
        )}
      </header>
      {children}
    </div>
  );
}
