import { boundsOfAreas, serviceAreaOverlay } from '@tyari/common/mapLayers.js';
import { PALETTE } from '@tyari/common/palette.js';
import { useMemo } from 'react';
import { MapView, Overlay } from '../map/MapView.jsx';

function switchedOffOverlay(areas) {
  const { id, data, layers } = serviceAreaOverlay(areas, { primary: PALETTE.light.textMuted });
  return {
    id: `${id}-off`,
    data,
    layers: layers.map((layer) => ({ ...layer, id: `${layer.id}-off` })),
  };
}

/** Every area but the one being edited, which `children` draw. */
export function AreaMap({ areas, draft, children }) {
  const others = areas.filter((area) => area.id !== draft?.id);
  const polygon = draft?.polygon;
  const camera = useMemo(() => {
    const framed = polygon ? [{ polygon }] : areas;
    return framed.length > 0 && { bounds: boundsOfAreas(framed) };
  }, [areas, polygon]);

  return (
    <MapView label="Map of the service areas" camera={camera} className="h-full">
      <Overlay overlay={switchedOffOverlay(others.filter((area) => !area.active))} />
      <Overlay
        overlay={serviceAreaOverlay(
          others.filter((area) => area.active),
          PALETTE.light,
        )}
      />
      {children}
    </MapView>
  );
}
