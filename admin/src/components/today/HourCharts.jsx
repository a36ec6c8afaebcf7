import { formatMoney } from '@tyari/common/format.js';
import { PALETTE } from '@tyari/common/palette.js';
import { Card } from '../common/Card.jsx';
import { Chart } from '../common/Chart.jsx';
import { WaitChart } from './WaitChart.jsx';

const { primary, success, warning, outline, danger } = PALETTE.light;

const CHARTS = [
  {
    title: 'Rides',
    subtitle: 'By the hour of booking',
    stacked: true,
    series: [
      { name: 'Completed', colour: primary, value: (hour) => hour.completed },
      { name: 'Under way', colour: warning, value: (hour) => hour.open },
      { name: 'Cancelled', colour: outline, value: (hour) => hour.cancelled },
    ],
    whenEmpty: 'No rides on this day.',
  },
  {
    title: 'Card takings',
    subtitle: 'By the hour of payment, less refunds',
    series: [{ name: 'Takings', colour: success, value: (hour) => Number(hour.takings) }],
    formatValue: (amount) => formatMoney(amount.toFixed(2)),
    formatTick: (amount) => `$${amount}`,
    whenEmpty: 'No card was charged on this day.',
  },
  {
    title: 'Pickup wait',
    subtitle: 'The median, from booking until the car arrived',
    as: WaitChart,
    whenEmpty: 'No pickups on this day.',
  },
  {
    title: 'Demand lost',
    subtitle: 'Bookings that found no driver. Put more cars on in these hours.',
    series: [{ name: 'No driver', colour: danger, value: (hour) => hour.noDriver }],
    whenEmpty: 'No booking went without a driver.',
  },
];

export function HourCharts({ hours }) {
  const rows = hours.map((row) => ({ ...row, label: `${String(row.hour).padStart(2, '0')}:00` }));

  return (
    <div className="grid gap-4 xl:grid-cols-2">
      {CHARTS.map(({ as: Bars = Chart, title, subtitle, ...chart }) => (
        <Card key={title} title={title} subtitle={subtitle}>
          <Bars title={`${title} by hour`} rows={rows} {...chart} />
        </Card>
      ))}
    </div>
  );
}
