import {
  Camera,
  CameraOff,
  Pencil,
  PowerOff,
  Route,
  Trash2,
  UserRoundCheck,
  UserRoundX,
} from 'lucide-react';
import { useNavigate } from 'react-router-dom';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import {
  deactivateDriverForm,
  driverPhotoForm,
  editDriverForm,
  endShiftForm,
  reactivateDriver,
  releaseRecordForm,
  removePhotoForm,
} from './driverForms.js';

export function DriverMenu({ driver, cars }) {
  const openForm = useFormModal();
  const navigate = useNavigate();
  const opens = (form) => () => openForm(form(driver, cars));
  const { userId, fullName, photoUrl, onShift, deactivatedAt } = driver;

  return (
    <RowMenu
      name={fullName}
      items={[
        { label: 'Edit', icon: Pencil, onClick: opens(editDriverForm) },
        {
          label: photoUrl ? 'Change photo' : 'Add photo',
          icon: Camera,
          onClick: opens(driverPhotoForm),
        },
        photoUrl && { label: 'Remove photo', icon: CameraOff, onClick: opens(removePhotoForm) },
        { label: 'See rides', icon: Route, onClick: () => navigate(`/rides?driverId=${userId}`) },
        onShift && { label: 'End shift', icon: PowerOff, onClick: opens(endShiftForm) },
        deactivatedAt
          ? { label: 'Reactivate', icon: UserRoundCheck, onClick: () => reactivateDriver(driver) }
          : {
              label: 'Deactivate',
              icon: UserRoundX,
              isDanger: true,
              onClick: opens(deactivateDriverForm),
            },
        deactivatedAt && {
          label: 'Erase record',
          icon: Trash2,
          isDanger: true,
          onClick: opens(releaseRecordForm),
        },
      ]}
    />
  );
}
