import { boundsAround, boundsOfAreas } from '@tyari/common/mapLayers.js';
import classNames from 'classnames';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { Card } from '../common/Card.jsx';
import { CarCard } from './CarCard.jsx';
import { FleetCounts } from './FleetCounts.jsx';
import { FleetMap } from './FleetMap.jsx';
import { SidePanel } from './SidePanel.jsx';

// The neighbourhood, with the car moved clear of its card. On a phone the card is below the map.
const closeUp = () => ({
  maxZoom: 14,
  padding: { left: matchMedia('(width >= 40rem)').matches ? 320 : 0, top: 0, right: 0, bottom: 0 },
});

/** The whole city, or the chosen car. The view is set once per choice, and is then the user's. */
function useFleetCamera(areas, chosen) {
  const [asChosen, setAsChosen] = useState(chosen);
  if (asChosen?.driverId !== chosen?.driverId) setAsChosen(chosen);

  return useMemo(() => {
    if (asChosen?.position) return { bounds: boundsAround([asChosen.position]), ...closeUp() };
    return areas?.length > 0 && { bounds: boundsOfAreas(areas) };
  }, [areas, asChosen]);
}

export function FleetBoard({ cars, waiting, areas }) {
  const { values, set } = useUrlFilters(['state', 'car']);
  const shownCars = values.state ? cars.filter((car) => car.state === values.state) : cars;
  const chosen = cars.find((car) => car.driverId === values.car);
  const choose = (driverId) => set({ car: driverId });
  const camera = useFleetCamera(areas, chosen);
  const board = useRef(null);

  useEffect(() => {
    if (values.car) board.current.scrollIntoView({ block: 'nearest' });
  }, [values.car]);

  return (
    <>
      <FleetCounts
        cars={cars}
        waiting={waiting}
        shownState={values.state}
        onShowState={(state) => set({ state })}
      />
      <div ref={board} className="map-with-panel">
        {/* On a phone the alerts come first, until a car's card needs the room below the map. */}
        <Card flush className={classNames('relative', !chosen && 'max-sm:order-last')}>
          <FleetMap
            className="h-full"
            cars={shownCars}
            waiting={waiting}
            areas={areas}
            camera={camera}
            chosenId={values.car}
            onChoose={choose}
          />
          {chosen && <CarCard key={chosen.driverId} car={chosen} onClose={() => choose('')} />}
        </Card>
        <SidePanel cars={shownCars} onChoose={choose} />
      </div>
    </>
  );
}
