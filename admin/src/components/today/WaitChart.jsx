import { PALETTE } from '@tyari/common/palette.js';
import { t } from '../../services/i18n.js';
import { formatWait } from '../../utils/format.js';
import { Chart } from '../common/Chart.jsx';

const inMinutes = (field) => (row) => (row[field] === null ? null : row[field] / 60);

const SERIES = [
  {
    name: t('today.wait.promised'),
    colour: PALETTE.light.outline,
    value: inMinutes('promisedSeconds'),
  },
  { name: t('today.wait.actual'), colour: PALETTE.light.primary, value: inMinutes('waitSeconds') },
];

/** Promised against actual pickup times. */
export function WaitChart(props) {
  return (
    <Chart
      series={SERIES}
      formatTick={(minutes) => `${minutes}\u00a0min`}
      formatValue={(minutes) => formatWait(Math.round(minutes * 60))}
      {...props}
    />
  );
}
