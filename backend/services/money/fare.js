import Big from 'big.js';
import { translatorFor } from '../../utils/translate.js';

export const HAILING_FEE = Big('1.50');
export const PER_KM = Big('1.65');
export const MINIMUM_FARE = Big('5.00');

const toHundredths = (decimal) => decimal.round(2, Big.roundHalfUp);

export function fareFor(routeMetres) {
  const distanceKm = toHundredths(Big(routeMetres).div(1000));
  const distanceCharge = toHundredths(PER_KM.times(distanceKm));
  const subtotal = HAILING_FEE.plus(distanceCharge);
  const total = subtotal.lt(MINIMUM_FARE) ? MINIMUM_FARE : subtotal;
  return {
    distanceKm: distanceKm.toFixed(2),
    hailingFee: HAILING_FEE.toFixed(2),
    distanceCharge: distanceCharge.toFixed(2),
    minimumAdjustment: total.minus(subtotal).toFixed(2),
    total: total.toFixed(2),
  };
}

/** A receipt's lines. Apps translate `code`; `label` is for programs that don't. */
export const fareLines = (fare) =>
  ['hailingFee', 'distanceCharge', 'minimumAdjustment']
    .filter((code) => Big(fare[code]).gt(0))
    .map((code) => ({ code, label: translatorFor('en')(`ride.fare.${code}`), amount: fare[code] }));
