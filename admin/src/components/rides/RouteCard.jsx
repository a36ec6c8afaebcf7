import { MapPinOff } from 'lucide-react';
import { Blank } from '../common/Blank.jsx';
import { Card } from '../common/Card.jsx';
import { TripEnds } from '../map/TripEnds.jsx';
import { TripMap } from '../map/TripMap.jsx';

const END_LABELS = { pickupLabel: 'Pickup', destinationLabel: 'Destination' };

export function RouteCard({ ride }) {
  if (!ride.routeGeometry) {
    return (
      <Card>
        <Blank
          icon={MapPinOff}
          title="The route is erased"
          hint="The rider asked for their data to be deleted. The fare and the receipt remain."
        />
      </Card>
    );
  }

  return (
    <Card flush>
      <TripMap
        label="Map of the route"
        trip={ride}
        sharesScrolling
        className="h-80"
        {...END_LABELS}
      />
      <div className="flex flex-col gap-3 p-4">
        <TripEnds trip={ride} {...END_LABELS} />
        {ride.pickupNote && (
          <p className="rounded-lg bg-background p-3 text-sm wrap-anywhere">
            <span className="text-text-muted">Note for the driver:</span> {ride.pickupNote}
          </p>
        )}
      </div>
    </Card>
  );
}
