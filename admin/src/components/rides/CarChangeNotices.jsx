import { placeLine } from '@tyari/common/places.js';
import { t } from '../../services/i18n.js';
import { formatMoney, formatTime, orErased } from '../../utils/format.js';
import { Notice } from '../common/Notice.jsx';

export function CarChangeNotices({ ride: { rescuePickup, fare }, replacedCars }) {
  const charges = replacedCars.filter(({ chargeReportedAt }) => chargeReportedAt);

  return (
    <>
      {charges.map(({ driverId, driverName, chargeReportedAt, approvalRef }) => (
        <Notice key={driverId}>
          {t('sendCar.charged', {
            name: orErased(driverName),
            amount: formatMoney(fare),
            time: formatTime(chargeReportedAt),
            reference: approvalRef ?? t('common.notGiven'),
          })}
        </Notice>
      ))}
      {rescuePickup && (
        <Notice tone="warning">{t('sendCar.brokenOff', { place: placeLine(rescuePickup) })}</Notice>
      )}
    </>
  );
}
