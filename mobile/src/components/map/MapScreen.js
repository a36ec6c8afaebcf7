import { boundsAround } from '@tyari/common/mapLayers.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton.js';
import { MapLayout } from './MapLayout.js';

/** A MapLayout that keeps the points of `focus` in view, until the user moves the map. */
export function MapScreen({ focus, ...layout }) {
  const { t } = useTranslation();
  const [following, setFollowing] = useState(true);

  // By value, so that the same points in a new array do not move the camera.
  const [west, south, east, north] = boundsAround(focus);
  const view = useMemo(() => ({ bounds: [west, south, east, north] }), [west, south, east, north]);

  return (
    <MapLayout
      view={following ? view : undefined}
      onViewChange={({ byUser }) => byUser && setFollowing(false)}
      control={
        !following && (
          <IconButton
            floating
            icon="center-focus-strong"
            label={t('app.recentre')}
            onPress={() => setFollowing(true)}
          />
        )
      }
      {...layout}
    />
  );
}
