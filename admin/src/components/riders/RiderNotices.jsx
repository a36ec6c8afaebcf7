import { t } from '../../services/i18n.js';
import { formatDate, formatTime } from '../../utils/format.js';
import { Notice } from '../common/Notice.jsx';

function stateOf({ numberLostAt, closedAt, isDormant, lastUsedAt, waitsUntil, blockedAt }) {
  if (numberLostAt) return t('riders.state.numberLost', { date: formatDate(numberLostAt) });
  if (closedAt) return t('riders.state.closed', { date: formatDate(closedAt) });
  if (isDormant) return t('riders.state.dormant', { date: formatDate(lastUsedAt) });
  return waitsUntil && !blockedAt && t('riders.state.waiting', { time: formatTime(waitsUntil) });
}

export function RiderNotices({ rider }) {
  const { blockedAt, blockReason } = rider;
  const state = stateOf(rider);

  return (
    <>
      {blockedAt && (
        <Notice>
          {t('riders.state.blocked', { date: formatDate(blockedAt) })} {blockReason}
        </Notice>
      )}
      {state && <Notice tone="warning">{state}</Notice>}
    </>
  );
}
