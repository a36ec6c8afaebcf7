import { PALETTE } from '@tyari/common/palette.js';
import { t } from '../../services/i18n.js';
import { formatMoney } from '../../utils/format.js';
import { Chart } from '../common/Chart.jsx';

const SERIES = [
  {
    name: t('today.takings.series'),
    colour: PALETTE.light.success,
    value: (row) => Number(row.takings),
  },
];

const formatValue = (amount) => formatMoney(amount.toFixed(2));

export function TakingsChart(props) {
  return (
    <Chart
      series={SERIES}
      formatValue={formatValue}
      formatTick={(amount) => formatValue(amount).replace(/[.,]00$/, '')}
      {...props}
    />
  );
}
