import { UserRound } from 'lucide-react';
import { Link } from 'react-router-dom';
import { useMay } from '../../hooks/useMay.js';
import { useServerData } from '../../hooks/useServerData.js';
import { t } from '../../services/i18n.js';
import { Pill } from '../common/Pill.jsx';

const MAY_BE_A_NUMBER = /^\P{L}{6,40}$/u;

/** Links to the riders whose whole number was searched for, even those with no ride. */
export function RidersWithNumber({ search = '' }) {
  const enabled = useMay('dispatch') && MAY_BE_A_NUMBER.test(search);
  const { data } = useServerData('/ops/riders', { phone: search }, { enabled });

  return data?.riders.map(({ id, firstName, isDormant, closedAt }) => (
    <Link
      key={id}
      to={`/riders/${id}`}
      className="flex min-h-11 flex-wrap items-center gap-2 border-t px-4 py-2 text-sm hover:bg-background"
    >
      <UserRound size={18} className="text-text-muted" />
      <span className="link wrap-anywhere">
        {firstName ? t('riders.openNamed', { name: firstName }) : t('riders.open')}
      </span>
      {closedAt && <Pill>{t('riders.closed')}</Pill>}
      {isDormant && !closedAt && <Pill tone="warning">{t('riders.dormant')}</Pill>}
    </Link>
  ));
}
