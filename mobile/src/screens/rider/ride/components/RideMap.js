import { CarMarker } from '../../../../components/map/CarMarker.js';
import { MapScreen } from '../../../../components/map/MapScreen.js';
import { MenuButtons } from '../../components/MenuButtons.js';
import { useCar } from '../hooks/useCar.js';
import { useRideFocus } from '../hooks/useRideFocus.js';

const CAR_IS_COMING = ['assigned', 'en_route'];

export function RideMap({ ride, ...card }) {
  const coming = CAR_IS_COMING.includes(ride.status);
  return (
    <MapScreen
      // The route would look like the way that the car is coming.
      trip={coming ? { pickup: ride.pickup } : ride}
      focus={useRideFocus(ride)}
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
