import { placeLine } from '@tyari/common/places.js';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { AgreedTime } from '../../../../components/AgreedTime.js';
import { Amount } from '../../../../components/Amount.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';
import { DriverRow } from '../../components/DriverRow.js';
import { Eta } from './Eta.js';
import { Headline } from './Headline.js';
import { TripSummary } from './TripSummary.js';

function messageFor({ status, reassigned, rescuePickup, arrivedAt }) {
  if (!reassigned || arrivedAt) return `rider.ride.hint.${status}`;
  return rescuePickup ? 'rider.ride.rescue.coming' : 'rider.ride.newDriver';
}

export function Tracking({ ride }) {
  const { t } = useTranslation();
  const roomy = !useShortPhone();
  const paying = ride.status === 'awaiting_payment';
  // Messages take its room, and on the trip the headline names the destination.
  const showsTrip = roomy && !paying && ride.status !== 'in_progress' && !ride.messages?.length;
  return (
    <>
      <Headline
        status={ride.status}
        message={t(messageFor(ride), {
          destination: placeLine(ride.dropoff),
        })}
        right={!paying && ride.status !== 'arrived' && <Eta />}
      />
      {paying && <Amount variant="h1" value={ride.fare} />}
      <AgreedTime ride={ride} />
      <Divider />
      <DriverRow driver={ride.driver} vehicle={ride.vehicle} />
      {showsTrip && <TripSummary pickup={ride.pickup} dropoff={ride.dropoff} fare={ride.fare} />}
    </>
  );
}
