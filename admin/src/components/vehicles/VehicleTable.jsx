import { Archive, ArchiveRestore, CarFront, CircleCheck, Pencil, Wrench } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useMay } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { formatColour, formatDate } from '../../utils/format.js';
import { Age } from '../common/Age.jsx';
import { TwoLines } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { Plate } from '../common/Plate.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { Table } from '../common/Table.jsx';
import { Battery } from '../live/Battery.jsx';
import { keepOutOfService, putBackInService, takeOutOfServiceForm } from './serviceActions.js';
import { editVehicleForm, restoreVehicle, retireVehicleForm } from './vehicleForms.js';

function StatusPill({ vehicle: { retiredAt, problem, outOfService, onShiftWith } }) {
  if (retiredAt)
    return <Pill>{t('vehicles.status.retired', { date: formatDate(retiredAt) })}</Pill>;
  if (problem) return <Pill tone="danger">{t('vehicles.status.problem')}</Pill>;
  if (outOfService) return <Pill tone="warning">{t('live.obstacle.out_of_service')}</Pill>;
  if (onShiftWith) return <Pill tone="success">{t('vehicles.status.onTheRoad')}</Pill>;
  return <Pill tone="primary">{t('vehicles.status.parked')}</Pill>;
}

const statusCell = (vehicle) => (
  <TwoLines second={vehicle.onShiftWith}>
    <StatusPill vehicle={vehicle} />
  </TwoLines>
);

const batteryCell = (vehicle) =>
  vehicle.batteryAt && (
    <TwoLines
      second={
        <>
          {t('vehicles.batteryGiven')} <Age since={vehicle.batteryAt} ago />
        </>
      }
    >
      <Battery car={vehicle} />
    </TwoLines>
  );

function VehicleMenu({ vehicle }) {
  const openForm = useFormModal();

  return (
    <RowMenu
      name={vehicle.plate}
      items={[
        {
          label: t('common.edit'),
          icon: Pencil,
          needs: 'manage',
          onClick: () => openForm(editVehicleForm(vehicle)),
        },
        vehicle.outOfService && {
          label: t('vehicles.putBack.action'),
          icon: CircleCheck,
          needs: 'dispatch',
          onClick: () => putBackInService(vehicle),
        },
        vehicle.problem && {
          label: t('vehicles.takeOut.keep'),
          icon: Wrench,
          needs: 'dispatch',
          onClick: () => keepOutOfService(vehicle),
        },
        !vehicle.outOfService &&
          !vehicle.retiredAt && {
            label: t('vehicles.takeOut.action'),
            icon: Wrench,
            needs: 'dispatch',
            onClick: () => openForm(takeOutOfServiceForm(vehicle)),
          },
        vehicle.retiredAt
          ? {
              label: t('vehicles.restore.action'),
              icon: ArchiveRestore,
              needs: 'manage',
              onClick: () => restoreVehicle(vehicle),
            }
          : {
              label: t('vehicles.retire.action'),
              icon: Archive,
              needs: 'manage',
              isDanger: true,
              onClick: () => openForm(retireVehicleForm(vehicle)),
            },
      ]}
    />
  );
}

const COLUMNS = [
  { header: t('vehicles.field.plate'), cell: ({ plate }) => <Plate plate={plate} /> },
  {
    header: t('common.car'),
    cell: ({ model, colour }) => <TwoLines second={formatColour(colour)}>{model}</TwoLines>,
  },
  { header: t('drivers.title'), cell: ({ driverNames }) => driverNames.join(', ') || null },
  { header: t('live.car.battery'), cell: batteryCell },
  { header: t('common.status'), cell: statusCell },
  {
    header: t('table.actions'),
    isActions: true,
    cell: (vehicle) => <VehicleMenu vehicle={vehicle} />,
  },
];

const BLANK = {
  icon: CarFront,
  title: t('vehicles.empty.title'),
  hint: t('vehicles.empty.hint'),
};

export function VehicleTable(props) {
  const openForm = useFormModal();
  const mayEdit = useMay('manage');

  return (
    <Table
      label={t('vehicles.title')}
      columns={COLUMNS}
      blank={BLANK}
      onOpen={mayEdit ? (vehicle) => openForm(editVehicleForm(vehicle)) : undefined}
      {...props}
    />
  );
}
