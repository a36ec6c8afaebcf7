import { t } from '../../services/i18n.js';
import { formatColour, orErased } from '../../utils/format.js';
import { Avatar } from '../common/Avatar.jsx';
import { Card } from '../common/Card.jsx';
import { PhoneLink } from '../common/cells.jsx';
import { Plate } from '../common/Plate.jsx';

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

export function PeopleCard({ ride: { rider, pickup, driver, vehicle }, driverPhone }) {
  const isRiderErased = !pickup;

  return (
    <Card flush className="divide-y">
      <Person
        part={t('common.rider')}
        name={isRiderErased ? t('common.erased') : (rider.firstName ?? t('common.noName'))}
        phone={rider.phone}
      />
      {vehicle && (
        <Person
          part={t('common.driver')}
          name={orErased(driver?.fullName)}
          phone={driverPhone}
          photoUrl={driver?.photoUrl}
        >
          <p className="text-text-muted">
            <Plate plate={vehicle.plate} /> {vehicle.model}, {formatColour(vehicle.colour)}
          </p>
        </Person>
      )}
    </Card>
  );
}
