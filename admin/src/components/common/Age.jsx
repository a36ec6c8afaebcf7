import { useNow } from '../../hooks/useNow.js';
import { t } from '../../services/i18n.js';
import { formatAge, formatDateTime } from '../../utils/format.js';

/** The time since a moment, which keeps counting. With `ago`, it says so. */
export function Age({ since, ago = false }) {
  const age = formatAge(since, useNow());

  return (
    <time dateTime={since} title={formatDateTime(since)} className="whitespace-nowrap">
      {ago ? t('time.ago', { age }) : age}
    </time>
  );
}
