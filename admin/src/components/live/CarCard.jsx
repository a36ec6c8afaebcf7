import { X } from 'lucide-react';
import { Link } from 'react-router-dom';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useChoices } from '../../hooks/useChoices.js';
import { useReturnFocus } from '../../hooks/useReturnFocus.js';
import { useServerData } from '../../hooks/useServerData.js';
import { t } from '../../services/i18n.js';
import { formatTime } from '../../utils/format.js';
import { Age } from '../common/Age.jsx';
import { Avatar } from '../common/Avatar.jsx';
import { Button } from '../common/Button.jsx';
import { PhoneLink } from '../common/cells.jsx';
import { Facts } from '../common/Facts.jsx';
import { CarState } from '../drivers/CarState.jsx';
import { endShiftForm } from '../drivers/driverForms.js';
import { changeCarForm, pauseLabel, togglePause } from '../drivers/shiftActions.js';
import { Battery } from './Battery.jsx';

export function CarCard({ car, onClose }) {
  const { driverId, fullName, vehicle, position, batteryAt, rideId } = car;
  const driver = useServerData(`/ops/drivers/${driverId}`).data?.driver;
  const cars = useChoices('vehicles');
  const openForm = useFormModal();
  useReturnFocus();

  return (
    <section
      aria-label={fullName}
      className="z-10 flex flex-col gap-3 rounded-xl bg-surface p-4 shadow-raised max-sm:fixed max-sm:inset-x-2 max-sm:bottom-2 sm:absolute sm:top-3 sm:left-3 sm:w-76"
    >
      <div className="flex items-start gap-3">
        <Avatar photoUrl={car.photoUrl} />
        <div className="min-w-0 flex-1 wrap-anywhere">
          <h2 className="font-semibold">{fullName}</h2>
          <p className="text-sm text-text-muted">
            {vehicle.plate} · {vehicle.model}
          </p>
        </div>
        <Button
          small
          autoFocus
          variant="quiet"
          icon={X}
          label={t('common.close')}
          onClick={onClose}
        />
      </div>
      <Facts
        facts={{
          [t('common.status')]: <CarState car={car} />,
          [t('live.car.waitAt')]: car.waitAt?.label,
          [t('live.car.phone')]: driver && <PhoneLink phone={driver.phone} />,
          [t('live.car.battery')]: batteryAt ? (
            <>
              <Battery car={car} />, <Age since={batteryAt} ago />
            </>
          ) : (
            t('common.notGiven')
          ),
          [t('live.car.lastPosition')]: position && <Age since={position.recordedAt} ago />,
          [t('live.car.onShiftSince')]: formatTime(car.startedAt),
        }}
      />
      <div className="flex gap-2 *:flex-1">
        <Button small onClick={() => togglePause({ ...car, userId: driverId })}>
          {pauseLabel(car)}
        </Button>
        {!rideId && (
          <Button
            small
            disabled={!driver || !cars}
            onClick={() => openForm(changeCarForm(driver, cars))}
          >
            {t('shiftActions.changeCar.action')}
          </Button>
        )}
      </div>
      {rideId ? (
        <Button as={Link} to={`/rides/${rideId}`} variant="primary">
          {t('common.openRide')}
        </Button>
      ) : (
        <Button onClick={() => openForm(endShiftForm({ userId: driverId, fullName }))}>
          {t('drivers.endShift.action')}
        </Button>
      )}
    </section>
  );
}
