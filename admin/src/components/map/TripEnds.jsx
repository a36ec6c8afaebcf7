import classNames from 'classnames';
import { TONES } from '../common/tones.js';
import { t } from './i18n.js';

function End({ tone, name, place }) {
  return (
    <div className="relative min-w-0 flex-1 basis-56 pl-6">
      <dt className="text-xs text-text-muted">
        <span
          className={classNames('absolute top-3 left-0 size-3 rounded-full', TONES[tone].dot)}
        />
        {name}
      </dt>
      <dd className="font-medium wrap-anywhere">{place.label}</dd>
      {place.detail && <dd className="text-sm wrap-anywhere text-text-muted">{place.detail}</dd>}
    </div>
  );
}

/** The two places, in the colours that `TripMap` marks them with. */
export function TripEnds({ trip }) {
  return (
    <dl className="flex flex-wrap gap-3">
      <End tone="success" name={t('ride.pickup')} place={trip.pickup} />
      <End tone="danger" name={t('ride.destination')} place={trip.dropoff} />
    </dl>
  );
}
