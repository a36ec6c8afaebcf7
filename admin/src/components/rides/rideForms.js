import { localDay, momentAt } from '@tyari/common/cityTime.js';
import { formatDateTime, formatMoney, formatTime } from '@tyari/common/format.js';
import { APPROVAL_REF_DIGITS, MAX_LENGTH } from '@tyari/common/limits.js';
import { string } from 'yup';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { serverNow } from '../../services/serverClock.js';
import { blankAsNull, requiredText } from '../../utils/rules.js';

// A date-and-time input has no time zone. Ours hold Paramaribo's, wherever the desk is.
const toWallClock = (moment) => `${localDay(moment)}T${formatTime(moment)}`;
const fromWallClock = (text) => momentAt(...text.split('T')).getTime();

export const cancelRideForm = (ride) => ({
  title: 'Cancel this ride?',
  description: ride.startedAt
    ? 'The trip has begun, so it will show as unpaid in the day close. If the card was charged, record the payment instead.'
    : 'The rider and the driver see it at once.',
  fields: [
    {
      name: 'reason',
      label: 'Reason',
      type: 'textarea',
      hint: 'The rider reads this.',
      rule: requiredText(MAX_LENGTH.cancelReason, 'Give a reason for cancelling.'),
    },
  ],
  submitLabel: 'Cancel ride',
  cancelLabel: 'Keep ride',
  isDanger: true,
  onSubmit: (values) => save(http.post(`/rides/${ride.id}/cancel`, values), 'Ride cancelled.'),
});

const slipFields = (ride) => [
  {
    name: 'approvalRef',
    label: 'Approval reference',
    inputMode: 'numeric',
    half: true,
    hint: `Optional. Its last ${APPROVAL_REF_DIGITS} digits, not those of the card number.`,
    rule: blankAsNull(string().transform((typed) => typed.replace(/[\s#-]/g, ''))).matches(
      new RegExp(`^\\d{${APPROVAL_REF_DIGITS}}$`),
      `Enter ${APPROVAL_REF_DIGITS} digits, or nothing.`,
    ),
  },
  {
    name: 'chargedAt',
    label: 'Time on the slip',
    type: 'datetime-local',
    half: true,
    hint: 'It sets the day that the takings count for.',
    rule: string()
      .required('Enter the date and time on the slip.')
      .test(
        'past',
        'That time has not come yet.',
        (typed) => !typed || fromWallClock(typed) <= serverNow(),
      )
      .test(
        'booked',
        `The ride was only booked on ${formatDateTime(ride.createdAt)}.`,
        (typed) => !typed || typed >= toWallClock(ride.createdAt),
      ),
  },
];

export const recordPaymentForm = (ride) => ({
  title: `Record a payment of ${formatMoney(ride.fare)}`,
  description: `Do this only with the terminal's slip for that amount in hand. ${
    ride.status === 'cancelled'
      ? 'The ride stays cancelled, and you then settle or refund the charge.'
      : 'It completes the ride and gives the rider a receipt.'
  }`,
  fields: slipFields(ride),
  values: { chargedAt: toWallClock(ride.endedAt ?? serverNow()) },
  submitLabel: 'Record payment',
  onSubmit: ({ approvalRef, chargedAt }) =>
    save(
      http.post(`/rides/${ride.id}/payment`, {
        amount: ride.fare,
        approvalRef: approvalRef ?? undefined,
        ageMs: serverNow() - fromWallClock(chargedAt),
      }),
      'Payment recorded.',
    ),
});

export const settleForm = ({ id, payment }) => ({
  title: `Keep the ${formatMoney(payment.amount)}?`,
  description: 'Settle the charge if the rider did get the trip. It stays in the takings.',
  submitLabel: 'Settle',
  onSubmit: () => save(http.post(`/ops/rides/${id}/settle`), 'Charge settled.'),
});

export const refundForm = ({ id, payment }) => ({
  title: `Mark ${formatMoney(payment.amount)} as refunded?`,
  description:
    "Tyari moves no money, so make the refund on the card terminal first. It then comes off today's takings.",
  submitLabel: 'Mark refunded',
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/rides/${id}/refund`), 'Charge marked as refunded.'),
});
