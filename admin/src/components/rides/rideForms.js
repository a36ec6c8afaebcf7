import { MAX_LENGTH } from '@tyari/common/limits.js';
import { lettersAndDigits } from '@tyari/common/text.js';
import { save, toastDone, toastWarning } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { requiredText } from '../../utils/rules.js';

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
