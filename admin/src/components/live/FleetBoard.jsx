import { boundsAround, boundsOfAreas } from '@tyari/common/mapLayers.js';
import { Maximize } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { CarCard } from './CarCard.jsx';
import { FleetCounts } from './FleetCounts.jsx';
import { FleetMap } from './FleetMap.jsx';
import { SidePanel } from './SidePanel.jsx';

export function FleetBoard({ cars, waiting, areas }) {
  const { values, set } = useUrlFilters(['state', 'car']);
  const [closeUp, setCloseUp] = useState(null);
  const wholeCity = useMemo(() => areas?.length > 0 && { bounds: boundsOfAreas(areas) }, [areas]);
  const shownCars = values.state ? cars.filter((car) => car.state === values.state) : cars;
  const chosen = cars.find((car) => car.driverId === values.car);

  function zoomTo({ driverId, position }) {
    set({ car: driverId });
    if (position) setCloseUp({ bounds: boundsAround([position]) });
  }

  return (
    <>
      <FleetCounts
        cars={cars}
        waiting={waiting}
        shownState={values.state}
        onShowState={(state) => set({ state })}
      />
      <div className="map-with-panel">
        <Card flush className="relative xl:col-span-2">
          <FleetMap
            className="h-full"
            cars={shownCars}
            waiting={waiting}
            areas={areas}
            camera={closeUp ?? wholeCity}
            chosenId={values.car}
            onChoose={(car) => set({ car })}
          />
          {chosen && (
            <CarCard key={chosen.driverId} car={chosen} onClose={() => set({ car: '' })} />
          )}
          {closeUp && (
            <Button
              small
              icon={Maximize}
              className="absolute top-2.5 right-12 shadow-card"
              onClick={() => setCloseUp(null)}
            >
              Whole city
            </Button>
          )}
        </Card>
        <SidePanel cars={shownCars} onChoose={zoomTo} />
      </div>
    </>
  );
}
