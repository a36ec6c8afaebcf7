import { formatTime } from '@tyari/common/format.js';
import { X } from 'lucide-react';
import { Link } from 'react-router-dom';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useReturnFocus } from '../../hooks/useReturnFocus.js';
import { useServerData } from '../../hooks/useServerData.js';
import { Age } from '../common/Age.jsx';
import { Avatar } from '../common/Avatar.jsx';
import { Button } from '../common/Button.jsx';
import { PhoneLink } from '../common/cells.jsx';
import { Facts } from '../common/Facts.jsx';
import { CarState } from '../drivers/CarState.jsx';
import { endShiftForm } from '../drivers/driverForms.js';
import { Battery } from './Battery.jsx';

export function CarCard({ car, onClose }) {
  const { driverId, fullName, vehicle, position, batteryPercent, batteryAt, rideId } = car;
  const driver = useServerData(`/ops/drivers/${driverId}`).data?.driver;
  const openForm = useFormModal();
  useReturnFocus();

  return (
    <section
      aria-label={fullName}
      className="absolute top-3 left-3 flex w-76 flex-col gap-3 rounded-xl bg-surface p-4 shadow-raised"
    >
      <div className="flex items-start gap-3">
        <Avatar photoUrl={car.photoUrl} />
        <div className="min-w-0 flex-1 wrap-anywhere">
          <h2 className="font-semibold">{fullName}</h2>
          <p className="text-sm text-text-muted">
            {vehicle.plate} · {vehicle.model}
          </p>
        </div>
        <Button small autoFocus variant="quiet" icon={X} label="Close" onClick={onClose} />
      </div>
      <Facts
        facts={{
          State: <CarState car={car} />,
          Phone: driver && <PhoneLink phone={driver.phone} />,
          Battery: batteryAt ? (
            <>
              <Battery percent={batteryPercent} />, <Age since={batteryAt} /> ago
            </>
          ) : (
            'Not given'
          ),
          'Last heard': position && (
            <>
              <Age since={position.recordedAt} /> ago
            </>
          ),
          'On shift since': formatTime(car.startedAt),
        }}
      />
      {rideId ? (
        <Button as={Link} to={`/rides/${rideId}`} variant="primary">
          Open the ride
        </Button>
      ) : (
        <Button onClick={() => openForm(endShiftForm({ userId: driverId, fullName }))}>
          End shift
        </Button>
      )}
    </section>
  );
}
