import { formatDate } from '@tyari/common/format.js';
import { Archive, ArchiveRestore, CarFront, Pencil } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { TwoLines } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { Plate } from '../common/Plate.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { Table } from '../common/Table.jsx';
import { editVehicleForm, restoreVehicle, retireVehicleForm } from './vehicleForms.js';

function VehicleStatus({ vehicle: { retiredAt, onShiftWith } }) {
  if (retiredAt) return <Pill>Retired {formatDate(retiredAt)}</Pill>;
  if (!onShiftWith) return <Pill tone="primary">Parked</Pill>;
  return (
    <TwoLines second={onShiftWith}>
      <Pill tone="success">On the road</Pill>
    </TwoLines>
  );
}

function VehicleMenu({ vehicle }) {
  const openForm = useFormModal();

  return (
    <RowMenu
      name={vehicle.plate}
      items={[
        { label: 'Edit', icon: Pencil, onClick: () => openForm(editVehicleForm(vehicle)) },
        vehicle.retiredAt
          ? {
              label: 'Put back in service',
              icon: ArchiveRestore,
              onClick: () => restoreVehicle(vehicle),
            }
          : {
              label: 'Retire',
              icon: Archive,
              isDanger: true,
              onClick: () => openForm(retireVehicleForm(vehicle)),
            },
      ]}
    />
  );
}

const COLUMNS = [
  { header: 'Plate', cell: ({ plate }) => <Plate plate={plate} /> },
  { header: 'Car', cell: ({ model, colour }) => <TwoLines second={colour}>{model}</TwoLines> },
  { header: 'Drivers', cell: ({ driverNames }) => driverNames.join(', ') || null },
  { header: 'Status', cell: (vehicle) => <VehicleStatus vehicle={vehicle} /> },
  { header: 'Actions', isActions: true, cell: (vehicle) => <VehicleMenu vehicle={vehicle} /> },
];

const BLANK = {
  icon: CarFront,
  title: 'No vehicles yet',
  hint: 'Add a car here, then give it to a driver.',
};

export function VehicleTable(props) {
  const openForm = useFormModal();
  return (
    <Table
      label="Vehicles"
      columns={COLUMNS}
      blank={BLANK}
      onOpen={(vehicle) => openForm(editVehicleForm(vehicle))}
      {...props}
    />
  );
}
