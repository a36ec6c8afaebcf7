import {
  boundsOfAreas,
  serviceAreaOverlay,
  switchedOffAreasOverlay,
} from '@tyari/common/mapLayers.js';
import { PALETTE } from '@tyari/common/palette.js';
import { useMemo } from 'react';
import { t } from '../../services/i18n.js';
import { MapView, Overlay } from '../map/MapView.jsx';
import { holesOverlay } from './outlineParts.js';

/** Every area but the one being edited, which `children` draw. */
export function AreaMap({ areas, draft, children }) {
  const editedId = draft?.id;
  const [switchedOff, served] = useMemo(() => {
    const others = (active) =>
      areas.filter((area) => area.id !== editedId && area.active === active);
    return [
      switchedOffAreasOverlay(others(false), PALETTE.light),
      serviceAreaOverlay(others(true), PALETTE.light),
    ];
  }, [areas, editedId]);
  const polygon = draft?.polygon;
  const holes = useMemo(() => holesOverlay(polygon), [polygon]);
  const camera = useMemo(() => {
    const framed = polygon ? [{ polygon }] : areas;
    return framed.length > 0 && { bounds: boundsOfAreas(framed) };
  }, [areas, polygon]);

  return (
    <MapView label={t('areas.map')} camera={camera} className="h-full">
      <Overlay overlay={served} />
      <Overlay overlay={switchedOff} />
      <Overlay overlay={holes} />
      {children}
    </MapView>
  );
}
