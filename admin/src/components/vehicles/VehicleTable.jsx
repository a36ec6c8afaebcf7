import { Archive, ArchiveRestore, CarFront, Pencil } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { formatDate } from '../../utils/format.js';
import { TwoLines } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { Plate } from '../common/Plate.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { Table } from '../common/Table.jsx';
import { editVehicleForm, restoreVehicle, retireVehicleForm } from './vehicleForms.js';

function VehicleStatus({ vehicle: { retiredAt, onShiftWith } }) {
  if (retiredAt)
    return <Pill>{t('vehicles.status.retired', { date: formatDate(retiredAt) })}</Pill>;
  if (!onShiftWith) return <Pill tone="primary">{t('vehicles.status.parked')}</Pill>;
  return (
    <TwoLines second={onShiftWith}>
      <Pill tone="success">{t('vehicles.status.onTheRoad')}</Pill>
    </TwoLines>
  );
}

function VehicleMenu({ vehicle }) {
  const openForm = useFormModal();

  return (
    <RowMenu
      name={vehicle.plate}
      items={[
        {
          label: t('common.edit'),
          icon: Pencil,
          onClick: () => openForm(editVehicleForm(vehicle)),
        },
        vehicle.retiredAt
          ? {
              label: t('vehicles.restore.action'),
              icon: ArchiveRestore,
              onClick: () => restoreVehicle(vehicle),
            }
          : {
              label: t('vehicles.retire.action'),
              icon: Archive,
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
    cell: ({ model, colour }) => <TwoLines second={colour}>{model}</TwoLines>,
  },
  { header: t('drivers.title'), cell: ({ driverNames }) => driverNames.join(', ') || null },
  { header: t('common.status'), cell: (vehicle) => <VehicleStatus vehicle={vehicle} /> },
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
  return (
    <Table
      label={t('vehicles.title')}
      columns={COLUMNS}
      blank={BLANK}
      onOpen={(vehicle) => openForm(editVehicleForm(vehicle))}
      {...props}
    />
  );
}
