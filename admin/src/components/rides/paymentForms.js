import { localDay, momentAt } from '@tyari/common/cityTime.js';
import { APPROVAL_REF_DIGITS, OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { startOfMinute } from 'date-fns';
import { string } from 'yup';
import { postOnce, save, toastDone, toastWarning } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { serverNow, today } from '../../services/serverClock.js';
import { formatDateTime, formatMoney, formatTime, formatTypedAmount } from '../../utils/format.js';
import { blankAsNull, requiredText, typedAmount, typedDay, typedTime } from '../../utils/rules.js';

const REFERENCE_FIELD = {
  name: 'approvalRef',
  label: t('payment.reference'),
  inputMode: 'numeric',
  hint: t('payment.record.referenceHint', { digits: APPROVAL_REF_DIGITS }),
  rule: blankAsNull(string().transform((typed) => typed.replace(/[\s#-]/g, ''))).matches(
    new RegExp(`^\\d{${APPROVAL_REF_DIGITS}}$`),
    t('payment.record.referenceInvalid', { digits: APPROVAL_REF_DIGITS }),
  ),
};

const amountField = (label, hint) => ({
  name: 'amount',
  label,
  hint,
  inputMode: 'decimal',
  rule: typedAmount(),
});

const reasonField = (hint) => ({
  name: 'reason',
  label: t('ride.creditNote.reason'),
  hint,
  rule: requiredText(OPS_MAX_LENGTH.correctionReason, t('payment.reason.missing')),
});

/** `tooEarly` names the sentence for a slip that is dated before `earliest`. */
const slipTimeFields = (earliest, tooEarly) => [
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
    name: 'slipAt',
    label: t('payment.record.time'),
    type: 'time',
    half: true,
    // An unreadable date or time passes this test, since it has its own message.
    rule: typedTime()
      .required(t('form.time.invalid'))
      .test(
        'early',
        t(tooEarly, { moment: formatDateTime(earliest) }),
        (time, { parent }) => !(momentAt(parent.day, time) < startOfMinute(earliest)),
      ),
  },
];

const withSlipMoment = ({ day, slipAt, ...values }) => ({
  ...values,
  slipAt: momentAt(day, slipAt),
});

/** The driver may have been first, so the message comes from the payment that the server holds. */
async function recordPayment({ id, fare }, slip, sending) {
  const { ride } = await save(postOnce(`/rides/${id}/payment`, { amount: fare, ...slip }, sending));
  const [typed, stored] = [slip.approvalRef, ride.payment.approvalRef];
  const moment = formatDateTime(ride.payment.confirmedAt);
  if (typed && typed !== stored)
    toastWarning(t('payment.record.otherReference', { typed, stored }));
  else if (moment !== formatDateTime(slip.slipAt))
    toastWarning(t('payment.record.otherTime', { moment }));
  else toastDone(t('payment.record.done', { moment }));
}

export const recordPaymentForm = (ride) => ({
  title: t('payment.record.title', { amount: formatMoney(ride.fare) }),
  description: `${t('payment.record.onlyWithSlip')} ${t('payment.record.effect', { context: ride.status })}`,
  fields: [REFERENCE_FIELD, ...slipTimeFields(ride.createdAt, 'payment.record.beforeBooking')],
  // Only the slip knows the time: a driver's taps can be minutes or hours late.
  values: { day: localDay(ride.startedAt ?? ride.createdAt) },
  submitLabel: t('payment.record.action'),
  onSubmit: (values, sending) => recordPayment(ride, withSlipMoment(values), sending),
});

export const settleForm = ({ id, charge }) => ({
  title: t('payment.settle.title', { amount: formatMoney(charge.net) }),
  description: t('payment.settle.description'),
  submitLabel: t('payment.settle.action'),
  onSubmit: () => save(http.post(`/ops/rides/${id}/settle`), t('payment.settle.done')),
});

/** Takes a ride, or one of its replaced cars with the ride's `id`. */
const correct = ({ id, driverId }, how, values, sending, done) =>
  save(postOnce(`/ops/rides/${id}/${how}`, { ...values, driverId }, sending), done);

export const refundForm = (ride) => ({
  title: t('payment.refund.title'),
  description: t('payment.refund.description', { plate: ride.vehicle.plate }),
  fields: [
    amountField(
      t('payment.refund.amount'),
      t('payment.refund.most', { amount: formatMoney(ride.charge.net) }),
    ),
    reasonField(t('payment.reason.onCreditNote')),
    ...slipTimeFields(ride.charge.at, 'payment.refund.beforeCharge'),
  ],
  values: {
    amount: formatTypedAmount(ride.charge.net),
    day: today(),
    slipAt: formatTime(serverNow()),
  },
  submitLabel: t('payment.refund.action'),
  isDanger: true,
  // After a lost reply the server holds the first try's amount, so the message gives that.
  async onSubmit(values, sending) {
    const refund = { ...withSlipMoment(values), fromNet: ride.charge.net };
    const reply = await correct(ride, 'refund', refund, sending);
    const { amount, number } = reply.ride.creditNotes.at(-1);
    toastDone(t('payment.refund.done', { amount: formatMoney(amount), number }));
  },
});

export const slipAmountForm = (ride) => ({
  title: t('payment.slipAmount.title'),
  description: t('payment.slipAmount.description'),
  fields: [
    amountField(
      t('payment.slipAmount.amount'),
      t('payment.slipAmount.now', { amount: formatMoney(ride.charge.charged) }),
    ),
    reasonField(t('payment.reason.inBooks')),
  ],
  submitLabel: t('payment.slipAmount.submit'),
  async onSubmit(values, sending) {
    const { charged } = (await correct(ride, 'slip-amount', values, sending)).ride.charge;
    toastDone(t('payment.slipAmount.now', { amount: formatMoney(charged) }));
  },
});

export const reverseForm = (ride) => ({
  title: t('payment.reverse.title', { amount: formatMoney(ride.charge.charged) }),
  description: t('payment.reverse.description', { context: ride.replacedAt && 'replacedCar' }),
  fields: [reasonField(t('payment.reason.onCreditNote'))],
  submitLabel: t('payment.reverse.action'),
  isDanger: true,
  onSubmit: (values, sending) =>
    correct(ride, 'reverse', values, sending, t('payment.reverse.done')),
});

export const waiveForm = (ride) => ({
  title: t('payment.waive.title', { amount: formatMoney(ride.fare) }),
  description: t('payment.waive.description'),
  fields: [reasonField(t('payment.reason.inBooks'))],
  submitLabel: t('payment.waive.action'),
  onSubmit: (values, sending) => correct(ride, 'waive', values, sending, t('payment.waive.done')),
});
