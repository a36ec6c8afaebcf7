import { paymentStands } from '@tyari/common/ledger.js';
import { isCancelCode } from '@tyari/common/rideStates.js';

/** Why a ride came to nothing, in a sentence or two. */
export function describeEnding({ status, cancelledBy, cancelReason, charge }, t) {
  if (status === 'no_driver') {
    return t(paymentStands(charge) ? 'rider.ending.noOtherCar' : 'rider.ending.no_driver');
  }
  const who = t(`rider.ending.${cancelledBy}`);
  if (!cancelReason) return who;
  const reason = isCancelCode(cancelReason) ? t(`ride.cancelReason.${cancelReason}`) : cancelReason;
  return `${who} ${t('rider.ending.reason', { reason })}`;
}
