import { isCarComing } from '@tyari/common/rideStates.js';
import { CarMarker } from '../../../../components/map/CarMarker.js';
import { MapScreen } from '../../../../components/map/MapScreen.js';
import { useWithApproach } from '../../../../components/map/useWithApproach.js';
import { MenuButtons } from '../../components/MenuButtons.js';
import { useCar } from '../hooks/useCar.js';
import { useRideFocus } from '../hooks/useRideFocus.js';

export function RideMap({ ride, ...card }) {
  const coming = isCarComing(ride.status);
  const trip = useWithApproach(ride, coming);
  return (
    <MapScreen
      // While the rider waits, the only line is the car's way to them.
      trip={coming ? { pickup: trip.pickup, approachGeometry: trip.approachGeometry } : trip}
      focus={useRideFocus(trip)}
      // The newest marker lies on top, so the car is made anew after a pin has been added.
      markers={<LiveCar key={`${ride.driverId}:${coming}`} />}
      top={<MenuButtons />}
      {...card}
    />
  );
}

function LiveCar() {
  const { car, stale } = useCar();
  return car && <CarMarker car={car} stale={stale} />;
}
