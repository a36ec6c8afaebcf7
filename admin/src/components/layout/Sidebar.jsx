import { formatPhone } from '@tyari/common/phone.js';
import classNames from 'classnames';
import {
  CarFront,
  ChartColumn,
  LandPlot,
  LogOut,
  MessageSquareText,
  Radar,
  ReceiptText,
  Route,
  ScrollText,
  Settings,
  UserRoundX,
  UsersRound,
} from 'lucide-react';
import { NavLink } from 'react-router-dom';
import { useAlerts } from '../../hooks/useAlerts.js';
import { toastFailure } from '../../services/changes.js';
import { signOut } from '../../services/session.js';
import { Button } from '../common/Button.jsx';
import { Logo } from './Logo.jsx';

const SECTIONS = {
  'The day': [
    { to: '/', label: 'Live', icon: Radar, showsAlerts: true },
    { to: '/today', label: 'Today', icon: ChartColumn },
    { to: '/rides', label: 'Rides', icon: Route },
    { to: '/feedback', label: 'Feedback', icon: MessageSquareText },
    { to: '/day-close', label: 'Day close', icon: ReceiptText },
  ],
  Fleet: [
    { to: '/drivers', label: 'Drivers', icon: UsersRound },
    { to: '/vehicles', label: 'Vehicles', icon: CarFront },
    { to: '/areas', label: 'Service areas', icon: LandPlot },
  ],
  Office: [
    { to: '/settings', label: 'Settings', icon: Settings },
    { to: '/deletions', label: 'Deletions', icon: UserRoundX },
    { to: '/log', label: 'Change log', icon: ScrollText },
  ],
};

function AlertCount() {
  const count = useAlerts().data?.alerts.length;
  if (!count) return null;

  return (
    <span className="rounded-full bg-danger-text px-1.5 py-0.5 text-xs font-semibold text-on-primary max-lg:absolute max-lg:top-0.5 max-lg:left-12 lg:ml-auto lg:px-2">
      {count}
      <span className="sr-only"> to attend to</span>
    </span>
  );
}

function PageLink({ to, label, icon: Icon, showsAlerts }) {
  return (
    <NavLink
      to={to}
      end={to === '/'}
      className={({ isActive }) =>
        classNames(
          'relative flex items-center rounded-lg font-medium -outline-offset-2 max-lg:flex-col max-lg:gap-1 max-lg:py-2 max-lg:text-[11px] lg:h-11 lg:gap-3 lg:px-3 lg:text-sm',
          isActive ? 'bg-primary-tint text-primary' : 'text-text-muted hover:bg-background',
        )
      }
    >
      <Icon size={20} />
      {label}
      {showsAlerts && <AlertCount />}
    </NavLink>
  );
}

/** On a narrow screen it shrinks to a rail, so that the alert count never goes out of sight. */
export function Sidebar({ user }) {
  return (
    <header className="z-10 flex w-22 shrink-0 flex-col bg-surface shadow-card lg:w-60">
      <div className="flex h-16 shrink-0 items-center gap-3 bg-header px-5 text-on-header max-lg:justify-center">
        <Logo className="size-9 ring-2 ring-on-header" />
        <p className="leading-tight max-lg:sr-only">
          <span className="block text-xl font-bold">Tyari</span>
          <span className="block text-xs">Operations</span>
        </p>
      </div>
      <nav aria-label="Pages" className="flex flex-1 flex-col gap-4 overflow-y-auto p-1.5 lg:p-3">
        {Object.entries(SECTIONS).map(([section, links]) => (
          <div key={section}>
            <p className="px-3 py-1 text-xs font-semibold text-text-muted max-lg:hidden">
              {section}
            </p>
            {links.map((link) => (
              <PageLink key={link.to} {...link} />
            ))}
          </div>
        ))}
      </nav>
      <div className="flex items-center justify-center gap-2 border-t p-3 lg:pl-6">
        <div className="min-w-0 flex-1 max-lg:hidden">
          <p className="truncate text-sm font-semibold">{user.firstName}</p>
          <p className="text-xs text-text-muted">{formatPhone(user.phone)}</p>
        </div>
        <Button
          variant="quiet"
          icon={LogOut}
          label="Sign out"
          onClick={() => signOut().catch(toastFailure)}
        />
      </div>
    </header>
  );
}
