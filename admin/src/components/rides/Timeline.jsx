import { localDay } from '@tyari/common/cityTime.js';
import { formatDate, formatTime } from '@tyari/common/format.js';
import classNames from 'classnames';
import { formatCancelReason } from '../../utils/format.js';
import { TONES } from '../common/tones.js';

const STEPS = {
  book: ['Booked', 'primary'],
  assign: ['Driver assigned', 'primary'],
  release: ['Driver lost the ride', 'warning'],
  give_up: ['No driver found', 'danger'],
  accept: ['On the way', 'primary'],
  arrive: ['Arrived at the pickup', 'primary'],
  start: ['Trip started', 'primary'],
  end: ['Trip ended', 'primary'],
  card_declined: ['Card declined', 'danger'],
  pay: ['Paid by card', 'success'],
  cancel: ['Cancelled', 'danger'],
  charge_after_cancel: ['Card charged on the cancelled ride', 'danger'],
  settle: ['Charge settled', 'success'],
  refund: ['Charge refunded', 'neutral'],
  rate: ['Rated', 'success'],
};

const LOSS_REASONS = {
  declined: 'declined',
  shift_ended: 'shift ended',
  silent: 'went silent',
  unanswered: 'did not answer',
};

function detailsOf({ step, actorRole, actorName, driverName, reason }) {
  if (['assign', 'release', 'give_up'].includes(step)) return [driverName, LOSS_REASONS[reason]];
  if (actorRole === 'ops') return [`By ${actorName} (ops)`, formatCancelReason(reason)];
  return step === 'cancel' ? [`By the ${actorRole}`, formatCancelReason(reason)] : [];
}

export function Timeline({ events }) {
  return (
    <ol className="text-sm">
      {events.map((event) => {
        const [label, tone] = STEPS[event.step];
        const laterDay = localDay(event.at) !== localDay(events[0].at) && formatDate(event.at);
        return (
          <li key={event.version} className="group flex gap-3">
            <time dateTime={event.at} className="w-11 shrink-0 text-text-muted tabular-nums">
              {formatTime(event.at)}
            </time>
            <span className="flex flex-col items-center pt-1.5">
              <span className={classNames('size-2.5 rounded-full', TONES[tone].dot)} />
              <span className="-mb-1.5 w-0.5 flex-1 bg-border group-last:hidden" />
            </span>
            <div className="min-w-0 pb-4 wrap-anywhere group-last:pb-0">
              <p className="font-medium">{label}</p>
              <p className="text-text-muted">
                {[laterDay, ...detailsOf(event)].filter(Boolean).join(' · ')}
              </p>
            </div>
          </li>
        );
      })}
    </ol>
  );
}
