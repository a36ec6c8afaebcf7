import { CircleCheck, CircleX, CreditCard, UserRoundX } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatMoney, formatNumber } from '../../utils/format.js';
import { Card } from '../common/Card.jsx';
import { Moment } from '../common/cells.jsx';
import { Figures } from '../common/Figures.jsx';

const figure = (name, count, icon, tone) => ({
  label: t(`riders.count.${name}`),
  value: formatNumber(count),
  tone: count > 0 ? tone : 'neutral',
  icon,
});

export function RiderFigures({ rider: { counts, unpaidFares } }) {
  return (
    <Figures
      figures={[
        figure('completed', counts.completed, CircleCheck, 'success'),
        figure('cancelled', counts.cancelled, CircleX, 'warning'),
        figure('noShows', counts.noShows, UserRoundX, 'warning'),
        figure('unpaid', unpaidFares.length, CreditCard, 'danger'),
      ]}
    />
  );
}

export function UnpaidFares({ fares }) {
  return (
    <Card flush title={t('riders.count.unpaid')}>
      <ul>
        {fares.map(({ rideId, amount, at }) => (
          <li key={rideId} className="flex items-center justify-between border-t px-4 py-3 text-sm">
            <Moment at={at} rideId={rideId} />
            <span className="font-semibold tabular-nums">{formatMoney(amount)}</span>
          </li>
        ))}
      </ul>
    </Card>
  );
}
