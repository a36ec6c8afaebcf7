import { wholeMinutes } from '@tyari/common/format.js';
import { t } from '../../services/i18n.js';
import { formatDayAndTime, formatKm, formatMoney } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Notice } from '../common/Notice.jsx';
import { dayAndTimeOf } from '../reservations/reservationForms.js';

function pickupText({ pickupAt, pickupSeconds }) {
  if (pickupAt) return formatDayAndTime(pickupAt);
  if (pickupSeconds === null) return t('booking.fare.noCar');
  return t('booking.fare.minutes', { minutes: wholeMinutes(pickupSeconds) });
}

function NearestTimes({ times, onChoose }) {
  const buttons = times.map((time) => (
    <Button key={time} small onClick={() => onChoose(dayAndTimeOf(time))}>
      {formatDayAndTime(time)}
    </Button>
  ));
  return (
    <Notice tone="warning" actions={buttons}>
      {t('errors.time_unavailable')} {times.length === 0 && t('reservations.noneNear')}
    </Notice>
  );
}

function Fare({ quote }) {
  const { total, distanceKm } = quote;
  return (
    <dl className="flex flex-1 flex-wrap justify-between gap-x-4 gap-y-1">
      <div>
        <dt>{t('booking.fare.fixed', { distance: formatKm(distanceKm) })}</dt>
        <dd className="text-xl font-bold text-text">{formatMoney(total)}</dd>
      </div>
      <div>
        <dt>{t('booking.fare.pickup')}</dt>
        <dd className="text-xl font-bold text-text">{pickupText(quote)}</dd>
      </div>
    </dl>
  );
}

/** What the desk reads out before confirming. */
export function FareBox({
  query: { data: quote, error, isFetching, refetch },
  onChooseTime,
  onNewCaller,
}) {
  if (error?.code === 'name_needed' && !isFetching) {
    const confirm = (
      <Button small onClick={onNewCaller}>
        {t('booking.dormant.newCaller')}
      </Button>
    );
    return (
      <Notice tone="warning" actions={confirm}>
        {t('booking.dormant.question')}
      </Notice>
    );
  }
  if (error && !isFetching) {
    const times = error.details?.nearestTimes;
    if (times) return <NearestTimes times={times} onChoose={onChooseTime} />;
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
