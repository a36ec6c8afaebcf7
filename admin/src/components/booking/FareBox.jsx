import { wholeMinutes } from '@tyari/common/format.js';
import { t } from '../../services/i18n.js';
import { formatKm, formatMoney } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Notice } from '../common/Notice.jsx';

function Fare({ quote: { total, distanceKm, pickupSeconds } }) {
  return (
    <dl className="flex flex-1 flex-wrap justify-between gap-x-4 gap-y-1">
      <div>
        <dt>{t('booking.fare.fixed', { distance: formatKm(distanceKm) })}</dt>
        <dd className="text-xl font-bold text-text">{formatMoney(total)}</dd>
      </div>
      <div>
        <dt>{t('booking.fare.pickup')}</dt>
        <dd className="text-xl font-bold text-text">
          {pickupSeconds === null
            ? t('booking.fare.noCar')
            : t('booking.fare.minutes', { minutes: wholeMinutes(pickupSeconds) })}
        </dd>
      </div>
    </dl>
  );
}

/** What the desk reads out before confirming. */
export function FareBox({ query: { data: quote, error, isFetching, refetch } }) {
  if (error && !isFetching) {
    const retry = (
      <Button small onClick={() => refetch()}>
        {t('common.tryAgain')}
      </Button>
    );
    return <Notice actions={error.isUnanswered && retry}>{error.message}</Notice>;
  }

  return (
    <div
      role="status"
      className="flex min-h-18 items-center rounded-lg bg-primary-tint px-4 py-3 text-sm text-text-muted"
    >
      {quote && !isFetching ? (
        <Fare quote={quote} />
      ) : (
        t(`booking.fare.${isFetching ? 'loading' : 'empty'}`)
      )}
    </div>
  );
}
