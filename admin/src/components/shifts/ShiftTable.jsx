import { localDay } from '@tyari/common/cityTime.js';
import { CalendarClock, Pencil } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { usePermitted } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import {
  formatDay,
  formatDuration,
  formatKm,
  formatMoney,
  formatTime,
} from '../../utils/format.js';
import { TwoLines } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { Table } from '../common/Table.jsx';
import { correctShiftForm } from './shiftForms.js';

function Remark({ shift: { endedAt, endedBy, corrected } }) {
  if (!endedAt) return <Pill tone="success">{t('shifts.running')}</Pill>;
  if (corrected) return <Pill>{t('shifts.corrected')}</Pill>;
  return endedBy === 'system' && <Pill tone="warning">{t('shifts.forgotten')}</Pill>;
}

const timesCell = (shift) => (
  <div className="flex flex-wrap items-center gap-x-3 gap-y-1 whitespace-nowrap">
    <TwoLines second={formatDay(localDay(shift.startedAt), 'EEE d MMM')}>
      {formatTime(shift.startedAt)}–{shift.endedAt && formatTime(shift.endedAt)}
    </TwoLines>
    <Remark shift={shift} />
  </div>
);

const durationColumn = (header, field, more) => ({
  header,
  alignEnd: true,
  cell: (row) => (row[field] ? formatDuration(row[field]) : null),
  ...more,
});

export const HOUR_COLUMNS = [
  durationColumn(t('shifts.worked'), 'workedSeconds'),
  durationColumn(t('shifts.breaks'), 'breakSeconds'),
  durationColumn(t('shifts.charging'), 'chargingSeconds', { wideOnly: true }),
];

function ShiftMenu({ shift }) {
  const openForm = useFormModal();
  const onClick = () => openForm(correctShiftForm(shift));
  return (
    <RowMenu
      name={shift.driverName}
      items={[{ label: t('shifts.correct.action'), icon: Pencil, onClick }]}
    />
  );
}

const COLUMNS = [
  {
    header: t('common.driver'),
    isLong: true,
    cell: ({ driverName, vehicles }) => (
      <TwoLines second={vehicles.map(({ plate }) => plate).join(', ')}>
        <span className="font-semibold">{driverName}</span>
      </TwoLines>
    ),
  },
  { header: t('shifts.shift'), isLong: true, cell: timesCell },
  ...HOUR_COLUMNS,
  {
    header: t('shifts.driven'),
    alignEnd: true,
    wideOnly: true,
    cell: ({ drivenKm }) => formatKm(drivenKm),
  },
  {
    header: t('shifts.cardTotal'),
    alignEnd: true,
    cell: ({ cardTotal, rides }) => (
      <div className="whitespace-nowrap">
        <TwoLines second={t('shifts.rides', { count: rides })}>{formatMoney(cardTotal)}</TwoLines>
      </div>
    ),
  },
  {
    header: t('table.actions'),
    isActions: true,
    needs: 'manage',
    cell: (shift) => <ShiftMenu shift={shift} />,
  },
];

const BLANK = { icon: CalendarClock, title: t('shifts.empty.title'), hint: t('shifts.empty.hint') };

export function ShiftTable(props) {
  return (
    <Table label={t('shifts.title')} columns={usePermitted(COLUMNS)} blank={BLANK} {...props} />
  );
}
