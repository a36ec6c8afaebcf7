import classNames from 'classnames';
import { LogOut, Menu, X } from 'lucide-react';
import { useState } from 'react';
import { NavLink } from 'react-router-dom';
import { useAlerts } from '../../hooks/useAlerts.js';
import { useMay, usePermitted } from '../../hooks/useMay.js';
import { PAGES } from '../../pageList.js';
import { toastFailure } from '../../services/changes.js';
import { t } from '../../services/i18n.js';
import { signOut } from '../../services/session.js';
import { Button } from '../common/Button.jsx';
import { SoundTest } from './DeskSound.jsx';
import { LanguageSwitch } from './LanguageSwitch.jsx';
import { Logo } from './Logo.jsx';

function AlertCount({ className }) {
  const count = useAlerts().data?.alerts.length;
  if (!count) return null;

  return (
    <span
      className={classNames(
        'rounded-full bg-danger-text px-1.5 py-0.5 text-xs font-semibold text-on-primary',
        className,
      )}
    >
      {count}
      <span className="sr-only"> {t('layout.alerts')}</span>
    </span>
  );
}

function PageLink({ to, label, icon: Icon, onClick }) {
  const isLive = to === '/';

  return (
    <NavLink
      to={to}
      onClick={onClick}
      end={isLive}
      className={({ isActive }) =>
        classNames(
          'relative flex min-h-11 items-center gap-3 rounded-lg px-3 text-sm font-medium -outline-offset-2 rail:flex-col rail:gap-1 rail:px-0 rail:py-2 rail:text-[11px] lg:pointer-fine:min-h-9',
          isActive ? 'bg-primary-tint text-primary' : 'text-text-muted hover:bg-background',
        )
      }
    >
      <Icon size={20} />
      {label}
      {isLive && <AlertCount className="ml-auto rail:absolute rail:top-0.5 rail:left-14" />}
    </NavLink>
  );
}

/** It shrinks to a rail on a tablet and to a menu on a phone. The alert count stays in sight. */
export function Sidebar({ user }) {
  const [isOpen, setIsOpen] = useState(false);
  const getsAlerts = useMay('dispatch');
  const links = usePermitted(PAGES).flatMap(({ path, link }) =>
    link ? { to: path, ...link } : [],
  );
  const sections = [...new Set(links.map(({ section }) => section))];

  return (
    <header
      className={classNames(
        'z-10 flex shrink-0 flex-col bg-surface shadow-card lg:w-60 rail:w-26',
        isOpen ? 'max-sm:h-full' : 'max-sm:*:not-first:hidden',
      )}
    >
      <div className="flex h-16 shrink-0 items-center gap-3 bg-header px-4 text-on-header rail:justify-center">
        <Logo className="size-9 ring-2 ring-on-header" />
        <p className="leading-tight rail:sr-only">
          <span className="block text-xl font-bold">Tyari</span>
          <span className="block text-xs">{t('layout.operations')}</span>
        </p>
        <Button
          icon={isOpen ? X : Menu}
          aria-expanded={isOpen}
          className="relative ml-auto sm:hidden"
          onClick={() => setIsOpen(!isOpen)}
        >
          {t('layout.menu')}
          <AlertCount />
        </Button>
      </div>
      <nav
        aria-label={t('layout.pages')}
        className="flex flex-1 flex-col gap-2 overflow-y-auto p-1.5 lg:p-3"
      >
        {sections.map((section) => (
          <div key={section}>
            <p className="px-3 py-1 text-xs font-semibold text-text-muted rail:hidden">
              {t(`layout.section.${section}`)}
            </p>
            {links
              .filter((link) => link.section === section)
              .map((link) => (
                <PageLink key={link.to} {...link} onClick={() => setIsOpen(false)} />
              ))}
          </div>
        ))}
      </nav>
      <div className="flex flex-wrap items-center justify-center border-t p-2 pl-4 lg:pl-6 rail:p-1">
        <div className="min-w-0 flex-1 rail:hidden">
          <p className="truncate text-sm font-semibold">{user.firstName}</p>
          <p className="text-xs text-text-muted">{t(`access.level.${user.access}`)}</p>
        </div>
        {getsAlerts && <SoundTest />}
        <LanguageSwitch isIcon />
        <Button
          small
          variant="quiet"
          icon={LogOut}
          label={t('layout.signOut')}
          onClick={() => signOut().catch(toastFailure)}
        />
      </div>
    </header>
  );
}
