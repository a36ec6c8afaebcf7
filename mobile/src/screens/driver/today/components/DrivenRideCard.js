import { paymentStands } from '@tyari/common/ledger.js';
import { isOpen } from '@tyari/common/rideStates.js';
import { StatusPill } from '../../../../components/Pill.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { SlipCard } from './SlipCard.js';

export function DrivenRideCard({ ride }) {
  const { payment, charge } = ride;
  const isFree = !isOpen(ride.status) && !paymentStands(payment);

  return (
    <SlipCard
      at={payment?.confirmedAt ?? ride.createdAt}
      amount={isFree ? null : (charge?.charged ?? ride.fare)}
      approvalRef={payment?.approvalRef}
      charge={charge}
      distanceKm={ride.distanceKm}
      pill={<StatusPill status={ride.status} />}
    >
      {/* The places go when the rider's account is erased. */}
      {ride.pickup && <RouteEnds compact pickup={ride.pickup} dropoff={ride.dropoff} />}
    </SlipCard>
  );
}
