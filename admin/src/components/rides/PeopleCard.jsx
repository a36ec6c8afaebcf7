import { Link } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { formatColour, formatTime, orErased, orNoName } from '../../utils/format.js';
import { Avatar } from '../common/Avatar.jsx';
import { Card } from '../common/Card.jsx';
import { PhoneLink } from '../common/cells.jsx';
import { Permitted } from '../common/Permitted.jsx';
import { Plate } from '../common/Plate.jsx';
import { KeptApart } from './KeptApart.jsx';

function Person({ part, name, phone, photoUrl, children }) {
  return (
    <div className="flex gap-3 p-4 text-sm">
      <Avatar photoUrl={photoUrl} />
      <div className="flex min-w-0 flex-1 flex-col items-start gap-1 wrap-anywhere">
        <div className="flex w-full flex-wrap items-end justify-between gap-x-3">
          <div>
            <h2 className="text-xs text-text-muted">{part}</h2>
            <p className="text-base font-semibold">{name}</p>
          </div>
          {phone && <PhoneLink phone={phone} />}
        </div>
        {children}
      </div>
    </div>
  );
}

export function PeopleCard({ ride, driverPhone, replacedCars, keptApart }) {
  const { rider, pickup, driverId, driver, vehicle } = ride;
  const isRiderErased = !pickup;
  const present = {
    driverId,
    driverName: driver?.fullName,
    photoUrl: driver?.photoUrl,
    driverPhone,
    vehicle,
  };
  const cars = vehicle ? [present, ...replacedCars] : replacedCars;

  return (
    <Card flush className="divide-y">
      <Person
        part={t('common.rider')}
        name={isRiderErased ? t('common.erased') : orNoName(rider.firstName)}
        phone={rider.phone}
      >
        {!isRiderErased && (
          <Permitted to="dispatch">
            <Link
              to={`/riders/${ride.riderId}`}
              className="link flex items-center pointer-coarse:min-h-11"
            >
              {t('riders.open')}
            </Link>
          </Permitted>
        )}
      </Person>
      {cars.map(({ vehicle: { plate, model, colour }, ...car }) => (
        <Person
          key={car.driverId}
          part={
            car.replacedAt
              ? t('rideDetails.driverUntil', { time: formatTime(car.replacedAt) })
              : t('common.driver')
          }
          name={orErased(car.driverName)}
          phone={car.driverPhone}
          photoUrl={car.photoUrl}
        >
          <p className="text-text-muted">
            <Plate plate={plate} /> {model}, {formatColour(colour)}
          </p>
          {keptApart && !isRiderErased && car.driverName && (
            <KeptApart
              pairs={keptApart}
              rideId={ride.id}
              driverId={car.driverId}
              name={car.driverName}
            />
          )}
        </Person>
      ))}
    </Card>
  );
}
