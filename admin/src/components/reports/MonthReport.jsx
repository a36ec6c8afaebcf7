import { daysOfMonth, localMonth, plusMonths } from '@tyari/common/cityTime.js';
import { CarFront, Clock, Route, Wallet } from 'lucide-react';
import { useServerData } from '../../hooks/useServerData.js';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { t } from '../../services/i18n.js';
import { serverNow } from '../../services/serverClock.js';
import { formatDay, formatDuration, formatMoney, formatNumber } from '../../utils/format.js';
import { parseDay } from '../../utils/parse.js';
import { Card } from '../common/Card.jsx';
import { Figures } from '../common/Figures.jsx';
import { Loaded } from '../common/Loaded.jsx';
import { WorkbookButton } from '../common/WorkbookButton.jsx';
import { TakingsChart } from '../today/TakingsChart.jsx';
import { MonthTables } from './MonthTables.jsx';
import { Stepper } from './Stepper.jsx';

const figuresOf = ({ totals, vehicles }) => [
  {
    label: t('dayClose.net'),
    value: formatMoney(totals.net),
    note: t('reports.month.afterRefunds', { amount: formatMoney(totals.refunded) }),
    icon: Wallet,
    tone: 'success',
  },
  {
    label: t('reports.month.paidRides'),
    value: formatNumber(totals.charges),
    note: t('reports.month.notPaid', { rides: totals.unpaidRides + totals.waivedRides }),
    icon: Route,
    tone: 'primary',
  },
  {
    label: t('reports.month.hours'),
    value: formatDuration(totals.workedSeconds),
    note: t('reports.month.shifts', { count: totals.shifts }),
    icon: Clock,
    tone: 'neutral',
  },
  {
    label: t('shifts.driven'),
    value: `${formatNumber(Math.round(totals.drivenKm))} km`,
    note: t('reports.month.cars', { count: vehicles.length }),
    icon: CarFront,
    tone: 'neutral',
  },
];

export function MonthReport() {
  const url = useUrlFilters(['report', 'month']);
  const thisMonth = localMonth(serverNow());
  const month = parseDay(`${url.values.month}-01`)?.slice(0, 7) ?? thisMonth;
  const query = useServerData('/ops/reports/month', { month });

  return (
    <>
      <Stepper
        name={formatDay(month, 'MMMM yyyy')}
        isLast={month >= thisMonth}
        onStep={(step) => url.set({ month: plusMonths(month, step) })}
      >
        <WorkbookButton path="/ops/reports/month.xlsx" query={{ month }} />
      </Stepper>
      <Loaded query={query}>
        {(report) => (
          <>
            <Figures figures={figuresOf(report)} />
            <Card title={t('reports.month.takings')}>
              <TakingsChart
                title={t('reports.month.takings')}
                rows={report.days.map(({ day, net }) => ({
                  label: formatDay(day, 'd MMM'),
                  takings: net,
                }))}
                whenEmpty={t('reports.month.noTakings')}
              />
            </Card>
            <MonthTables report={report} range={daysOfMonth(month)} />
          </>
        )}
      </Loaded>
    </>
  );
}
