import { toLngLat } from '@tyari/common/geo.js';
import { PALETTE } from '@tyari/common/palette.js';
import { stretchesOf } from '@tyari/common/track.js';
import { useMemo } from 'react';
import { t } from '../../services/i18n.js';
import { Overlay } from '../map/MapView.jsx';
import { dotsOverlay, movesOverlay } from '../map/overlays.js';

const { text, surface } = PALETTE.light;

const placed = (taps) => taps.filter(({ lat }) => lat !== null);

export const drawnPointsOf = ({ track, taps }) => [...stretchesOf(track).flat(), ...placed(taps)];

export function gapsOf(track) {
  const stretches = stretchesOf(track);
  return stretches.slice(1).map(([to], index) => ({ from: stretches[index].at(-1), to }));
}

const drivenOverlay = (track) => ({
  id: 'driven',
  data: {
    type: 'MultiLineString',
    coordinates: stretchesOf(track).map((stretch) => stretch.map(toLngLat)),
  },
  layers: [
    {
      id: 'driven',
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': text, 'line-width': 2.5 },
    },
  ],
});

const tapDot = (tap) => ({
  point: tap,
  label: t(`timeline.step.${tap.step}`),
  colour: surface,
  ring: text,
  radius: 3,
});

/** The driven track and the driver's taps, for a `TripMap`. */
export function TrackOverlays({ track, taps }) {
  const overlays = useMemo(
    () => [
      movesOverlay('gaps', gapsOf(track), text),
      drivenOverlay(track),
      dotsOverlay('taps', placed(taps).map(tapDot)),
    ],
    [track, taps],
  );
  return overlays.map((overlay) => <Overlay key={overlay.id} overlay={overlay} />);
}
