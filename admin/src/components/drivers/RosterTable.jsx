import { ShieldCheck, TriangleAlert, UsersRound } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useMay } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { formatDays, formatWeekdays } from '../../utils/format.js';
import { Avatar } from '../common/Avatar.jsx';
import { PhoneLink, TwoLines } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { Plate } from '../common/Plate.jsx';
import { Table } from '../common/Table.jsx';
import { comingAbsences } from './absenceForms.js';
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
    <Missing>{t('drivers.noCar')}</Missing>
  );

function hoursCell(driver) {
  const { hours } = driver;
  const absences = comingAbsences(driver);
  if (!hours && absences.length === 0) return null;
  return (
    <>
      {hours && (
        <TwoLines second={formatWeekdays(hours.days)}>
          <span className="whitespace-nowrap">{`${hours.start}–${hours.end}`}</span>
        </TwoLines>
      )}
      {absences.map((days) => (
        <p key={days.from} className="mt-0.5 font-medium text-warning-text">
          {t('absences.absent', { days: formatDays(days) })}
        </p>
      ))}
    </>
  );
}

const checksCell = ({ vettedOn, trainedOn }) => (
  <div className="flex flex-wrap items-center gap-1">
    {!vettedOn && <Missing>{t('drivers.checks.notVetted')}</Missing>}
    {!trainedOn && <Missing>{t('drivers.checks.notTrained')}</Missing>}
    {vettedOn && trainedOn && (
      <>
        <ShieldCheck size={16} className="text-success-text" /> {t('drivers.checks.done')}
      </>
    )}
  </div>
);

function statusCell(driver) {
  if (driver.deactivatedAt) return <Pill tone="danger">{t('common.deactivated')}</Pill>;
  return driver.onShift ? (
    <CarState car={driver} />
  ) : (
    <span className="whitespace-nowrap text-text-muted">{t('drivers.offShift')}</span>
  );
}

const BLANK = {
  icon: UsersRound,
  title: t('drivers.empty.title'),
  hint: t('drivers.empty.hint'),
};

export function RosterTable({ cars, ...props }) {
  const openForm = useFormModal();
  const mayEdit = useMay('manage');

  return (
    <Table
      label={t('drivers.title')}
      rowKey={(driver) => driver.userId}
      blank={BLANK}
      onOpen={mayEdit ? (driver) => openForm(editDriverForm(driver, cars)) : undefined}
      columns={[
        { header: t('common.driver'), isLong: true, cell: driverCell },
        { header: t('common.car'), cell: carCell },
        { header: t('drivers.hours'), cell: hoursCell },
        { header: t('drivers.checks.title'), cell: checksCell },
        { header: t('common.status'), cell: statusCell },
        {
          header: t('table.actions'),
          isActions: true,
          cell: (driver) => <DriverMenu driver={driver} cars={cars} />,
        },
      ]}
      {...props}
    />
  );
}
