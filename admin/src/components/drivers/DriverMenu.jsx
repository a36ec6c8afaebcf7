import { plusDays } from '@tyari/common/cityTime.js';
import {
  CalendarCheck,
  CalendarClock,
  CalendarOff,
  Camera,
  CameraOff,
  CarFront,
  Pause,
  Pencil,
  Play,
  PowerOff,
  Route,
  Trash2,
  UserRoundCheck,
  UserRoundX,
} from 'lucide-react';
import { useNavigate } from 'react-router-dom';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { today } from '../../services/serverClock.js';
import { RowMenu } from '../common/RowMenu.jsx';
import { addAbsenceForm, removeAbsenceForm } from './absenceForms.js';
import { eraseRecordForm } from '../deletions/deletionForms.js';
import {
  deactivateDriverForm,
  driverPhotoForm,
  editDriverForm,
  endShiftForm,
  reactivateDriver,
  removePhotoForm,
} from './driverForms.js';
import { changeCarForm, pauseLabel, togglePause } from './shiftActions.js';

export function DriverMenu({ driver, cars }) {
  const openForm = useFormModal();
  const navigate = useNavigate();
  const opens = (form) => () => openForm(form(driver, cars));
  const { userId, fullName, photoUrl, onShift, pausedByOps, deactivatedAt } = driver;

  return (
    <RowMenu
      name={fullName}
      items={[
        { label: t('common.edit'), icon: Pencil, needs: 'manage', onClick: opens(editDriverForm) },
        {
          label: photoUrl ? t('drivers.photo.change') : t('drivers.photo.add'),
          icon: Camera,
          needs: 'manage',
          onClick: opens(driverPhotoForm),
        },
        photoUrl && {
          label: t('drivers.removePhoto.action'),
          icon: CameraOff,
          needs: 'manage',
          onClick: opens(removePhotoForm),
        },
        {
          label: t('drivers.seeRides'),
          icon: Route,
          onClick: () => navigate(`/rides?driverId=${userId}`),
        },
        {
          label: t('shifts.see'),
          icon: CalendarClock,
          needs: 'books',
          onClick: () => navigate(`/shifts?driverId=${userId}&from=${plusDays(today(), -30)}`),
        },
        {
          label: t('absences.add.action'),
          icon: CalendarOff,
          needs: 'dispatch',
          onClick: opens(addAbsenceForm),
        },
        driver.absences.length > 0 && {
          label: t('absences.remove.action'),
          icon: CalendarCheck,
          needs: 'dispatch',
          onClick: opens(removeAbsenceForm),
        },
        (onShift || pausedByOps) &&
          !deactivatedAt && {
            label: pauseLabel(driver),
            icon: pausedByOps ? Play : Pause,
            needs: 'dispatch',
            onClick: () => togglePause(driver),
          },
        onShift && {
          label: t('shiftActions.changeCar.action'),
          icon: CarFront,
          needs: 'dispatch',
          onClick: opens(changeCarForm),
        },
        onShift && {
          label: t('drivers.endShift.action'),
          icon: PowerOff,
          needs: 'dispatch',
          onClick: opens(endShiftForm),
        },
        deactivatedAt
          ? {
              label: t('common.reactivate'),
              icon: UserRoundCheck,
              needs: 'manage',
              onClick: () => reactivateDriver(driver),
            }
          : {
              label: t('common.deactivate'),
              icon: UserRoundX,
              needs: 'manage',
              isDanger: true,
              onClick: opens(deactivateDriverForm),
            },
        deactivatedAt && {
          label: t('drivers.erase.action'),
          icon: Trash2,
          needs: 'manage',
          isDanger: true,
          onClick: () =>
            openForm(
              eraseRecordForm({ userId: driver.userId, name: driver.fullName, role: 'driver' }),
            ),
        },
      ]}
    />
  );
}
