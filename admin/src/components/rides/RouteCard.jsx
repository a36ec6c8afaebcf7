import { MapPinOff } from 'lucide-react';
import { useTrackData } from '../../hooks/useTrackData.js';
import { t } from '../../services/i18n.js';
import { Blank } from '../common/Blank.jsx';
import { Card } from '../common/Card.jsx';
import { TripEnds } from '../map/TripEnds.jsx';
import { TripMap } from '../map/TripMap.jsx';
import { TrackDetails } from '../tracks/TrackDetails.jsx';
import { drawnPointsOf, TrackOverlays } from '../tracks/TrackOverlays.jsx';

const NO_TRACK = { track: [], taps: [] };

export function RouteCard({ ride }) {
  const trackQuery = useTrackData(ride);
  const driven = trackQuery.data ?? NO_TRACK;

  if (!ride.pickup) {
    return (
      <Card>
        <Blank
          icon={MapPinOff}
          title={t('rideDetails.erased.title')}
          hint={t('rideDetails.erased.hint')}
        />
      </Card>
    );
  }

  return (
    <Card flush>
      {ride.routeGeometry && (
        <>
          <TripMap
            label={t('rideDetails.map')}
            trip={ride}
            alsoInView={drawnPointsOf(driven)}
            sharesScrolling
            className="h-96"
          >
            <TrackOverlays {...driven} />
          </TripMap>
          <TrackDetails rideId={ride.id} query={trackQuery} {...driven} />
        </>
      )}
      <div className="flex flex-col gap-3 p-4">
        <TripEnds trip={ride} />
        {ride.pickupNote && (
          <p className="rounded-lg bg-background p-3 text-sm wrap-anywhere">
            <span className="text-text-muted">{t('rideDetails.pickupNote')}</span> {ride.pickupNote}
          </p>
        )}
      </div>
    </Card>
  );
}
