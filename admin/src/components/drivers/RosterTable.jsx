import { ShieldCheck, TriangleAlert, UsersRound } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { formatWeekdays } from '../../utils/format.js';
import { Avatar } from '../common/Avatar.jsx';
import { PhoneLink, TwoLines } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { Plate } from '../common/Plate.jsx';
import { Table } from '../common/Table.jsx';
import { CarState } from './CarState.jsx';
import { editDriverForm } from './driverForms.js';
import { DriverMenu } from './DriverMenu.jsx';

const Missing = ({ children }) => (
  <Pill tone="warning" icon={TriangleAlert}>
    {children}
  </Pill>
);

const driverCell = ({ photoUrl, fullName, phone }) => (
  <div className="flex items-center gap-3">
    <Avatar photoUrl={photoUrl} />
    <TwoLines second={<PhoneLink phone={phone} />}>
      <span className="font-semibold">{fullName}</span>
    </TwoLines>
  </div>
);

const carCell = ({ vehicle }) =>
  vehicle ? (
    <TwoLines second={vehicle.model}>
      <Plate plate={vehicle.plate} />
    </TwoLines>
  ) : (
    <Missing>No car</Missing>
  );

const hoursCell = ({ hours }) =>
  hours && (
    <TwoLines second={formatWeekdays(hours.days)}>
      <span className="whitespace-nowrap">{`${hours.start}–${hours.end}`}</span>
    </TwoLines>
  );

const checksCell = ({ vettedOn, trainedOn }) => (
  <div className="flex flex-wrap items-center gap-1">
    {!vettedOn && <Missing>Not vetted</Missing>}
    {!trainedOn && <Missing>Not trained</Missing>}
    {vettedOn && trainedOn && (
      <>
        <ShieldCheck size={16} className="text-success-text" /> Done
      </>
    )}
  </div>
);

function statusCell(driver) {
  if (driver.deactivatedAt) return <Pill tone="danger">Deactivated</Pill>;
  return driver.onShift ? (
    <CarState car={driver} />
  ) : (
    <span className="whitespace-nowrap text-text-muted">Off shift</span>
  );
}

const BLANK = {
  icon: UsersRound,
  title: 'No drivers yet',
  hint: 'Add a driver with their mobile number. They then sign in to the app with it.',
};

export function RosterTable({ cars, ...props }) {
  const openForm = useFormModal();

  return (
    <Table
      label="Drivers"
      rowKey={(driver) => driver.userId}
      blank={BLANK}
      onOpen={(driver) => openForm(editDriverForm(driver, cars))}
      columns={[
        { header: 'Driver', cell: driverCell },
        { header: 'Car', cell: carCell },
        { header: 'Hours', cell: hoursCell },
        { header: 'Vetting and training', cell: checksCell },
        { header: 'Status', cell: statusCell },
        {
          header: 'Actions',
          isActions: true,
          cell: (driver) => <DriverMenu driver={driver} cars={cars} />,
        },
      ]}
      {...props}
    />
  );
}
