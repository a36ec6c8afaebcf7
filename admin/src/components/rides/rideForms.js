import { localDay, momentAt } from '@tyari/common/cityTime.js';
import { APPROVAL_REF_DIGITS, MAX_LENGTH } from '@tyari/common/limits.js';
import { lettersAndDigits } from '@tyari/common/text.js';
import { startOfMinute } from 'date-fns';
import { string } from 'yup';
import { save, toastDone, toastWarning } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { serverNow, today } from '../../services/serverClock.js';
import { formatDateTime, formatMoney, formatTime } from '../../utils/format.js';
import { blankAsNull, requiredText, typedDay, typedTime } from '../../utils/rules.js';

async function cancelRide({ id, startedAt }, values) {
  const { ride } = await save(
    http.post(`/rides/${id}/cancel`, { unlessStarted: !startedAt, ...values }),
  );
  const isOurs =
    ride.cancelledBy === 'ops' &&
    lettersAndDigits(ride.cancelReason ?? '') === lettersAndDigits(values.reason);
  if (isOurs) toastDone(t('rideDetails.cancel.done'));
  else toastWarning(t('rideDetails.cancel.already'));
}

export const cancelRideForm = (ride) => ({
  title: t('rideDetails.cancel.title'),
  description: ride.startedAt
    ? `${t('errors.trip_started')} ${t('rideDetails.cancel.unpaid')}`
    : t('rideDetails.cancel.description'),
  fields: [
    {
      name: 'reason',
      label: t('rideDetails.cancel.reason'),
      type: 'textarea',
      hint: t('rideDetails.cancel.reasonHint'),
      rule: requiredText(MAX_LENGTH.cancelReason, t('errors.reason_required')),
    },
  ],
  submitLabel: t('rideDetails.cancel.action'),
  cancelLabel: t('rideDetails.cancel.keep'),
  isDanger: true,
  questions: {
    trip_started: {
      consequence: t('rideDetails.cancel.unpaid'),
      accept: t('rideDetails.cancel.asUnpaid'),
      decline: t('rideDetails.cancel.keep'),
      adds: { unlessStarted: false },
    },
  },
  onSubmit: (values) => cancelRide(ride, values),
});

const slipFields = (ride) => [
  {
    name: 'approvalRef',
    label: t('payment.reference'),
    inputMode: 'numeric',
    hint: t('payment.record.referenceHint', { digits: APPROVAL_REF_DIGITS }),
    rule: blankAsNull(string().transform((typed) => typed.replace(/[\s#-]/g, ''))).matches(
      new RegExp(`^\\d{${APPROVAL_REF_DIGITS}}$`),
      t('payment.record.referenceInvalid', { digits: APPROVAL_REF_DIGITS }),
    ),
  },
  {
    name: 'day',
    label: t('payment.record.date'),
    type: 'date',
    half: true,
    max: today(),
    hint: t('payment.record.dateHint'),
    rule: typedDay().required(t('form.date.invalid')),
  },
  {
    name: 'time',
    label: t('payment.record.time'),
    type: 'time',
    half: true,
    // An unreadable date or time passes both tests, since it has its own message.
    rule: typedTime()
      .required(t('form.time.invalid'))
      .test(
        'past',
        t('payment.record.inFuture'),
        (time, { parent }) => !(momentAt(parent.day, time) > serverNow()),
      )
      .test(
        'booked',
        t('payment.record.beforeBooking', { moment: formatDateTime(ride.createdAt) }),
        (time, { parent }) => !(momentAt(parent.day, time) < startOfMinute(ride.createdAt)),
      ),
  },
];

const dayAndTimeOf = (moment) => ({ day: localDay(moment), time: formatTime(moment) });

/** The driver may have been first, so the message comes from the payment that the server holds. */
async function recordPayment({ id, fare }, { approvalRef: typed, day, time }) {
  const slip = { amount: fare, approvalRef: typed, ageMs: serverNow() - momentAt(day, time) };
  const { ride } = await save(http.post(`/rides/${id}/payment`, slip));
  const { approvalRef: stored, confirmedAt } = ride.payment;
  if (typed && typed !== stored)
    toastWarning(t('payment.record.otherReference', { typed, stored }));
  else toastDone(t('payment.record.done', { moment: formatDateTime(confirmedAt) }));
}

export const recordPaymentForm = (ride) => ({
  title: t('payment.record.title', { amount: formatMoney(ride.fare) }),
  description:
    ride.status === 'cancelled'
      ? t('payment.record.staysCancelled')
      : t('payment.record.completes'),
  fields: slipFields(ride),
  values: dayAndTimeOf(ride.endedAt ?? serverNow()),
  submitLabel: t('payment.record.action'),
  onSubmit: (slip) => recordPayment(ride, slip),
});

export const settleForm = ({ id, payment }) => ({
  title: t('payment.settle.title', { amount: formatMoney(payment.amount) }),
  description: t('payment.settle.description'),
  submitLabel: t('payment.settle.action'),
  onSubmit: () => save(http.post(`/ops/rides/${id}/settle`), t('payment.settle.done')),
});

export const refundForm = ({ id, payment }) => ({
  title: t('payment.refund.title', { amount: formatMoney(payment.amount) }),
  description: t('payment.refund.description'),
  submitLabel: t('payment.refund.action'),
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/rides/${id}/refund`), t('payment.refund.done')),
});
