import { PALETTE } from '@tyari/common/palette.js';
import { t } from '../../services/i18n.js';
import { formatWait } from '../../utils/format.js';
import { Chart } from '../common/Chart.jsx';

const inMinutes = (field) => (row) => (row[field] === null ? null : row[field] / 60);

const seriesOf = (actualField) => [
  {
    name: t('today.wait.promised'),
    colour: PALETTE.light.outline,
    value: inMinutes('promisedSeconds'),
  },
  { name: t('today.wait.actual'), colour: PALETTE.light.primary, value: inMinutes(actualField) },
];

/** Promised against actual times: of pickups, unless `actualField` names another. */
export function WaitChart({ actualField = 'waitSeconds', ...props }) {
  return (
    <Chart
      series={seriesOf(actualField)}
      formatTick={(minutes) => `${minutes}\u00a0min`}
      formatValue={(minutes) => formatWait(Math.round(minutes * 60))}
      {...props}
    />
  );
}
