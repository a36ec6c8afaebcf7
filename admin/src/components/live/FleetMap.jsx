import { isBatteryKnown, isBatteryLow } from '@tyari/common/battery.js';
import { serviceAreaOverlay } from '@tyari/common/mapLayers.js';
import { PALETTE } from '@tyari/common/palette.js';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useNavigate } from 'react-router-dom';
import { useAlarms } from '../../hooks/useAlerts.js';
import { t } from '../../services/i18n.js';
import { CAR_STATES } from '../../utils/carStates.js';
import { MapView, Overlay, useMap } from '../map/MapView.jsx';
import { dotsOverlay, movesOverlay } from '../map/overlays.js';

const colours = PALETTE.light;
// Beyond this many, labels would only bury the map, so just the cars that need a look keep theirs.
const MOST_LABELLED = 60;

function carDot(car, { isChosen, isCrowded }) {
  const { driverId, position, vehicle, batteryPercent, state } = car;
  const needsALook = isChosen || isBatteryLow(car);
  const label = isBatteryKnown(car) ? `${vehicle.plate} · ${batteryPercent}%` : vehicle.plate;

  return {
    id: driverId,
    point: position,
    colour: CAR_STATES[state].colour,
    label: needsALook || !isCrowded ? label : '',
    radius: isCrowded ? 5 : 8,
    ...(isChosen && { radius: 11, ring: colours.text }),
  };
}

const riderDot = ({ id, pickup, rider }, isCrowded) => ({
  id,
  point: pickup,
  label: isCrowded ? '' : (rider.firstName ?? ''),
  colour: colours.surface,
  ring: colours.text,
  radius: 4,
});

// A ring, so that the car inside it stays in sight.
const alarmDot = ({ position }) => ({
  point: position,
  label: '',
  colour: colours.dangerTint,
  ring: colours.danger,
  radius: 18,
});

function Clickable({ layer, onClick }) {
  const map = useMap();
  const click = useEffectEvent((event) => onClick(event.features[0].properties.id));

  useEffect(() => {
    const setCursor = (cursor) => map.getCanvas().style.setProperty('cursor', cursor);
    const listeners = [
      map.on('click', layer, click),
      map.on('mouseenter', layer, () => setCursor('pointer')),
      map.on('mouseleave', layer, () => setCursor('')),
    ];
    return () => listeners.forEach((listener) => listener.unsubscribe());
  }, [map, layer]);

  return null;
}

export function FleetMap({ cars, waiting, areas, chosenId, onChoose, ...map }) {
  const navigate = useNavigate();
  const area = useMemo(() => serviceAreaOverlay(areas ?? [], colours), [areas]);
  const isCrowded = cars.length > MOST_LABELLED;
  const carDots = cars
    .filter((car) => car.position)
    .map((car) => carDot(car, { isChosen: car.driverId === chosenId, isCrowded }));
  const alarmDots = useAlarms()
    .filter(({ position }) => position)
    .map(alarmDot);
  const advisedMoves = cars
    .filter((car) => car.position && car.waitAt)
    .map((car) => ({ from: car.position, to: car.waitAt }));

  return (
    <MapView label={t('live.map')} {...map}>
      <Overlay overlay={area} />
      <Overlay overlay={dotsOverlay('alarms', alarmDots)} />
      <Overlay overlay={movesOverlay('advised-moves', advisedMoves, CAR_STATES.free.colour)} />
      <Overlay
        overlay={dotsOverlay(
          'riders',
          waiting.map((ride) => riderDot(ride, isCrowded)),
        )}
      />
      <Overlay overlay={dotsOverlay('cars', carDots)} />
      <Clickable layer="riders" onClick={(rideId) => navigate(`/rides/${rideId}`)} />
      <Clickable layer="cars" onClick={onChoose} />
    </MapView>
  );
}
