import { paymentStands } from '@tyari/common/ledger.js';
import { isOpen } from '@tyari/common/rideStates.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { SlipCard } from './SlipCard.js';

export function DrivenRideCard({ ride, at }) {
  const { payment, charge } = ride;
  const isFree = !isOpen(ride.status) && !paymentStands(payment);

  return (
    <SlipCard
      at={at}
      amount={isFree ? null : (charge?.charged ?? ride.fare)}
      approvalRef={payment?.approvalRef}
      charge={charge}
      distanceKm={ride.distanceKm}
      status={ride.status}
    >
      {/* The places go when the rider's account is erased. */}
      {ride.pickup && <RouteEnds compact pickup={ride.pickup} dropoff={ride.dropoff} />}
    </SlipCard>
  );
}
