import { Siren } from 'lucide-react';
import { Link } from 'react-router-dom';
import { useAlarms } from '../../hooks/useAlerts.js';
import { t } from '../../services/i18n.js';
import { alarmTitle } from './AlarmCard.jsx';

/** Leads from any other page to an alarm that no one has taken. */
export function AlarmBar() {
  const alarm = useAlarms().find(({ takenAt }) => !takenAt);
  if (!alarm) return null;

  return (
    <p role="alert" className="bg-danger-text text-sm font-semibold text-on-primary">
      <Link to="/" className="flex min-h-11 flex-wrap items-center justify-center gap-x-2 p-2">
        <Siren size={18} />
        {alarmTitle(alarm)}. <span className="underline">{t('alarms.openLive')}</span>
      </Link>
    </p>
  );
}
