import { CarMarker } from '../../../../components/map/CarMarker.js';
import { MapScreen } from '../../../../components/map/MapScreen.js';
import { MenuButtons } from '../../components/MenuButtons.js';
import { useCar } from '../hooks/useCar.js';
import { useRideFocus } from '../hooks/useRideFocus.js';

const CAR_IS_COMING = ['assigned', 'en_route'];

export function RideMap({ ride, ...card }) {
  return (
    <MapScreen
      // The route would look like the way that the car is coming.
      trip={CAR_IS_COMING.includes(ride.status) ? { pickup: ride.pickup } : ride}
      focus={useRideFocus(ride)}
      markers={<LiveCar key={ride.driverId} />}
      top={<MenuButtons />}
      {...card}
    />
  );
}

function LiveCar() {
  const { car, stale } = useCar();
  return car && <CarMarker car={car} stale={stale} />;
}
