import { localDay } from '@tyari/common/cityTime.js';
import classNames from 'classnames';
import { t } from '../../services/i18n.js';
import { formatCancelReason, formatDate, formatTime, orErased } from '../../utils/format.js';
import { TONES } from '../common/tones.js';

/** Every other step is in the primary colour. */
const STEP_TONES = {
  release: 'warning',
  replace_car: 'warning',
  give_up: 'danger',
  card_declined: 'danger',
  pay: 'success',
  cancel: 'danger',
  charge_after_cancel: 'danger',
  not_charged: 'neutral',
  settle: 'success',
  refund: 'neutral',
  reverse: 'danger',
  pay_again: 'success',
  slip_amount: 'warning',
  waive: 'neutral',
  rate: 'success',
};

function detailsOf({ step, actorRole, actorName, driverName, reason }) {
  if (['assign', 'release', 'give_up', 'replace_car'].includes(step)) {
    const byOps = actorRole === 'ops' && t('timeline.by.ops', { name: orErased(actorName) });
    return [driverName, byOps || t(`timeline.lostBecause.${reason}`, { defaultValue: '' })];
  }
  if (step === 'message')
    return [t(`timeline.by.${actorRole}`), reason && t(`ride.message.${reason}`)];
  if (actorRole !== 'ops' && !['cancel', 'late_reference'].includes(step)) return [];
  return [t(`timeline.by.${actorRole}`, { name: actorName }), formatCancelReason(reason)];
}

export function Timeline({ events }) {
  return (
    <ol className="text-sm">
      {events.map((event) => {
        const tone = STEP_TONES[event.step] ?? 'primary';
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
              <p className="font-medium">{t(`timeline.step.${event.step}`)}</p>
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
