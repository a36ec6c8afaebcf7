import { MOST_STARS } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { Star } from 'lucide-react';
import { Link } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { formatDate, formatTime } from '../../utils/format.js';

export function TwoLines({ second, children }) {
  return (
    <div className="min-w-0 wrap-anywhere">
      <div>{children}</div>
      {second && <div className="mt-0.5 text-text-muted">{second}</div>}
    </div>
  );
}

/** A date over its time. With a `rideId`, the date opens that ride. */
export function Moment({ at, rideId }) {
  return (
    <div className="whitespace-nowrap">
      <TwoLines second={formatTime(at)}>
        {rideId ? (
          <Link to={`/rides/${rideId}`} className="link">
            <span className="sr-only">{t('table.rideOf')} </span>
            {formatDate(at)}
          </Link>
        ) : (
          formatDate(at)
        )}
      </TwoLines>
    </div>
  );
}

export function PhoneLink({ phone }) {
  return (
    <a href={`tel:${phone}`} className="link whitespace-nowrap">
      {formatPhone(phone)}
    </a>
  );
}

export function Stars({ stars }) {
  return (
    <span
      role="img"
      aria-label={t('common.starsOutOf', { stars, most: MOST_STARS })}
      className="flex gap-0.5"
    >
      {Array.from({ length: MOST_STARS }, (_, index) => (
        <Star
          key={index}
          size={16}
          strokeWidth={1.5}
          className={index < stars ? 'fill-warning text-warning-text' : 'text-outline'}
        />
      ))}
    </span>
  );
}
