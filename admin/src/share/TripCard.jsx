import { wholeMinutes } from '@tyari/common/format.js';
import { describeColour } from '@tyari/common/i18n.js';
import { Avatar } from '../components/common/Avatar.jsx';
import { Pill } from '../components/common/Pill.jsx';
import { Plate } from '../components/common/Plate.jsx';
import { TripEnds } from '../components/map/TripEnds.jsx';
import { t } from './i18n.js';

function Eta({ trip: { car, status }, isStale }) {
  if (isStale) return <Pill tone="warning">{t('ride.updating')}</Pill>;
  if (!car || car.etaSeconds === null) return null;

  return (
    <p className="shrink-0 rounded-lg bg-primary-tint px-3 py-1.5 text-center text-xs text-primary">
      <strong className="block text-xl leading-6">
        {t('share.minutes', { minutes: wholeMinutes(car.etaSeconds) })}
      </strong>
      {t(status === 'in_progress' ? 'share.toDestination' : 'share.toPickup')}
    </p>
  );
}

export function TripCard({ trip, isStale }) {
  const { status, driver, vehicle } = trip;

  return (
    <section className="z-10 flex flex-col divide-y bg-surface px-4 shadow-raised *:py-3 md:w-96">
      <div className="flex min-h-16 items-center justify-between gap-3">
        <h2 aria-live="polite" className="text-xl font-bold">
          {t(`ride.status.${status}`)}
        </h2>
        <Eta trip={trip} isStale={isStale} />
      </div>
      {driver && (
        <div className="flex items-center gap-3">
          <Avatar photoUrl={driver.photoUrl} className="size-12" />
          <div className="min-w-0 flex-1 wrap-anywhere">
            <p className="font-semibold">{driver.fullName}</p>
            <p className="text-sm text-text-muted">
              {vehicle.model} · {describeColour(vehicle.colour, t)}
            </p>
          </div>
          <span className="text-lg">
            <Plate plate={vehicle.plate} />
          </span>
        </div>
      )}
      <TripEnds trip={trip} />
    </section>
  );
}
