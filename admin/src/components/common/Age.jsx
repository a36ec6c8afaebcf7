import { formatDateTime } from '@tyari/common/format.js';
import { useNow } from '../../hooks/useNow.js';
import { formatAge } from '../../utils/format.js';

/** The time since a moment, which keeps counting. */
export function Age({ since }) {
  return (
    <time dateTime={since} title={formatDateTime(since)} className="whitespace-nowrap">
      {formatAge(since, useNow())}
    </time>
  );
}
