import { Lock } from 'lucide-react';
import { Navigate, useLocation } from 'react-router-dom';
import { DeadEnd } from '../components/layout/DeadEnd.jsx';
import { useUser } from '../hooks/useSession.js';
import { t } from '../services/i18n.js';

export default function NotPermittedPage() {
  const { access } = useUser();
  // Whoever may not open Live keeps the books, and starts there.
  if (useLocation().pathname === '/') return access && <Navigate replace to="/day-close" />;

  return (
    <DeadEnd
      title={t('access.refused.title')}
      icon={Lock}
      message={t('access.refused.message', { level: t(`access.level.${access}`) })}
      hint={t('access.refused.hint')}
    />
  );
}
