import { Suspense } from 'react';
import { Outlet, useLocation } from 'react-router-dom';
import { useSocket } from '../../context/SocketContext.jsx';
import { useMay } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { AlarmBar } from '../alarms/AlarmBar.jsx';
import { Spinner } from '../common/Spinner.jsx';
import { DeskSound } from './DeskSound.jsx';
import { OfflineBanner } from './OfflineBanner.jsx';
import { Sidebar } from './Sidebar.jsx';

export function Shell({ user }) {
  const { isDown } = useSocket();
  const { pathname } = useLocation();
  const getsAlerts = useMay('dispatch');

  return (
    <div className="flex h-dvh max-sm:flex-col">
      <a
        href="#page"
        className="link fixed top-2 left-2 z-40 bg-surface p-3 shadow-raised not-focus:sr-only"
      >
        {t('layout.skip')}
      </a>
      <Sidebar user={user} />
      <main id="page" tabIndex={-1} className="flex min-h-0 min-w-0 flex-1 flex-col outline-none">
        {getsAlerts && <DeskSound />}
        {pathname !== '/' && <AlarmBar />}
        {isDown && <OfflineBanner>{t('layout.offline')}</OfflineBanner>}
        {/* The key starts each page scrolled to its top. */}
        <div key={pathname} className="relative flex-1 overflow-y-auto">
          <Suspense fallback={<Spinner label={t('common.loading')} />}>
            <Outlet />
          </Suspense>
        </div>
      </main>
    </div>
  );
}
