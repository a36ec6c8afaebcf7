import { MapPinOff } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { Blank } from '../common/Blank.jsx';
import { Card } from '../common/Card.jsx';
import { TripEnds } from '../map/TripEnds.jsx';
import { TripMap } from '../map/TripMap.jsx';

export function RouteCard({ ride }) {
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
        <TripMap label={t('rideDetails.map')} trip={ride} sharesScrolling className="h-80" />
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
