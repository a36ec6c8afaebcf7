import { Link } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { formatDay, formatKm, formatMoney, formatNumber } from '../../utils/format.js';
import { Card } from '../common/Card.jsx';
import { TwoLines } from '../common/cells.jsx';
import { Plate } from '../common/Plate.jsx';
import { Table } from '../common/Table.jsx';
import { HOUR_COLUMNS } from '../shifts/ShiftTable.jsx';

const linkTo = (path, query, text) => (
  <Link to={`${path}?${new URLSearchParams(query)}`} className="link wrap-anywhere">
    {text}
  </Link>
);

const figure = (header, cell, more) => ({ header, cell, alignEnd: true, ...more });
const MONEY_FIELDS = ['charged', 'refunded', 'unpaid', 'waived'];

const RIDES = figure(t('rides.title'), (row) => formatNumber(row.charges));
const NET = figure(t('dayClose.takings.net'), (row) => <strong>{formatMoney(row.net)}</strong>);

const driverColumns = (range) => [
  {
    header: t('common.driver'),
    isLong: true,
    cell: ({ id, fullName }) =>
      id ? linkTo('/shifts', { ...range, driverId: id }, fullName) : t('common.erased'),
  },
  figure(t('shifts.title'), (row) => row.shifts),
  ...HOUR_COLUMNS,
  RIDES,
  NET,
];

const CAR_COLUMNS = [
  {
    header: t('common.car'),
    cell: ({ plate, model }) => (
      <TwoLines second={model}>
        <Plate plate={plate} />
      </TwoLines>
    ),
  },
  figure(t('shifts.driven'), (row) => formatKm(row.drivenKm)),
  RIDES,
  NET,
];

const DAY_COLUMNS = [
  {
    header: t('today.day'),
    isLong: true,
    cell: ({ day }) => linkTo('/day-close', { from: day, to: day }, formatDay(day, 'EEE d MMM')),
  },
  RIDES,
  ...MONEY_FIELDS.map((field) =>
    figure(
      t(`reports.month.money.${field}`),
      (row) => (Number(row[field]) ? formatMoney(row[field]) : null),
      { wideOnly: field === 'waived' },
    ),
  ),
  NET,
];

function Section({ title, rows, columns }) {
  if (rows.length === 0) return null;
  return (
    <Card flush title={title}>
      <Table
        label={title}
        list={{ rows, query: { data: rows } }}
        columns={columns}
        rowKey={(row) => row.day ?? row.id}
      />
    </Card>
  );
}

export function MonthTables({ report: { drivers, vehicles, days }, range }) {
  const busyDays = days.filter((day) => MONEY_FIELDS.some((field) => Number(day[field])));
  return (
    <>
      <Section title={t('reports.month.byDriver')} rows={drivers} columns={driverColumns(range)} />
      <Section title={t('reports.month.byCar')} rows={vehicles} columns={CAR_COLUMNS} />
      <Section title={t('reports.month.byDay')} rows={busyDays} columns={DAY_COLUMNS} />
    </>
  );
}
