import { PALETTE } from '@tyari/common/palette.js';
import { t } from '../../services/i18n.js';
import { formatHour } from '../../utils/format.js';
import { Card } from '../common/Card.jsx';
import { Chart } from '../common/Chart.jsx';
import { TakingsChart } from './TakingsChart.jsx';
import { WaitChart } from './WaitChart.jsx';

const { primary, warning, outline, danger } = PALETTE.light;

const CHARTS = [
  {
    title: t('rides.title'),
    subtitle: t('today.rides.subtitle'),
    stacked: true,
    series: [
      { name: t('rides.status.completed'), colour: primary, value: (hour) => hour.completed },
      { name: t('rides.open'), colour: warning, value: (hour) => hour.open },
      { name: t('rides.status.cancelled'), colour: outline, value: (hour) => hour.cancelled },
    ],
    whenEmpty: t('today.rides.empty'),
  },
  {
    title: t('today.takings.title'),
    subtitle: t('today.takings.subtitle'),
    isMoney: true,
    as: TakingsChart,
    whenEmpty: t('today.takings.empty'),
  },
  {
    title: t('today.wait.title'),
    subtitle: t('today.wait.subtitle'),
    as: WaitChart,
    whenEmpty: t('today.wait.empty'),
  },
  {
    title: t('today.lost.title'),
    subtitle: t('today.lost.subtitle'),
    series: [{ name: t('rides.status.no_driver'), colour: danger, value: (hour) => hour.noDriver }],
    whenEmpty: t('today.lost.empty'),
  },
];

export function HourCharts({ hours }) {
  const rows = hours.map((row) => ({ ...row, label: formatHour(row.hour) }));
  const charts = CHARTS.filter(({ isMoney }) => !isMoney || 'takings' in hours[0]);

  return (
    <div className="grid gap-4 xl:grid-cols-2">
      {charts.map(({ as: Bars = Chart, title, subtitle, isMoney, ...chart }) => (
        <Card key={title} title={title} subtitle={subtitle}>
          <Bars title={t('today.byHour', { title })} rows={rows} {...chart} />
        </Card>
      ))}
    </div>
  );
}
