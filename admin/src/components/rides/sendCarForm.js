import { CAR_STALE_AFTER_MS } from '@tyari/common/limits.js';
import { string } from 'yup';
import { postOnce, save, toastDone } from '../../services/changes.js';
import { t } from '../../services/i18n.js';
import { serverNow } from '../../services/serverClock.js';
import { blankAsNull } from '../../utils/rules.js';
import { CarChoices } from './CarChoices.jsx';

export const sendCarLabel = ({ driverId }) =>
  driverId ? t('sendCar.another') : t('sendCar.choose');

function describe({ driver, startedAt, car }) {
  if (!driver) return null;
  const name = driver.fullName;
  if (!startedAt) return t('sendCar.beforePickup', { name });
  const isLocated = car && serverNow() - Date.parse(car.recordedAt) < CAR_STALE_AFTER_MS;
  return `${t('sendCar.riderAboard', { name })} ${isLocated ? '' : t('sendCar.positionOld')}`;
}

export const sendCarForm = (ride) => ({
  title: sendCarLabel(ride),
  description: describe(ride),
  fields: [
    {
      name: 'driverId',
      as: CarChoices,
      rideId: ride.id,
      rule: blankAsNull(string()),
      refusals: ['car_not_free'],
    },
  ],
  submitLabel: t('sendCar.submit'),
  async onSubmit({ driverId }, sending) {
    const choice = { driverId, fromDriverId: ride.driverId };
    const { driver } = (await save(postOnce(`/ops/rides/${ride.id}/assign`, choice, sending))).ride;
    toastDone(driver ? t('sendCar.offered', { name: driver.fullName }) : t('sendCar.searching'));
  },
});
