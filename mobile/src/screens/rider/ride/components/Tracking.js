import { placeLine } from '@tyari/common/places.js';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Amount } from '../../../../components/Amount.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';
import { DriverRow } from '../../components/DriverRow.js';
import { Eta } from './Eta.js';
import { Headline } from './Headline.js';
import { TripSummary } from './TripSummary.js';

export function Tracking({ ride }) {
  const { t } = useTranslation();
  const roomy = !useShortPhone();
  const paying = ride.status === 'awaiting_payment';
  const driverIsNew = ride.reassigned && !ride.arrivedAt;
  return (
    <>
      <Headline
        status={ride.status}
        message={t(driverIsNew ? 'rider.ride.newDriver' : `rider.ride.hint.${ride.status}`, {
          destination: placeLine(ride.dropoff),
        })}
        right={!paying && ride.status !== 'arrived' && <Eta />}
      />
      {paying && <Amount variant="h1" value={ride.fare} />}
      <Divider />
      <DriverRow driver={ride.driver} vehicle={ride.vehicle} />
      {roomy && !paying && (
        <TripSummary pickup={ride.pickup} dropoff={ride.dropoff} fare={ride.fare} />
      )}
    </>
  );
}
