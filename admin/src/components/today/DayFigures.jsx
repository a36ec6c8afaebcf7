import { formatMoney } from '@tyari/common/format.js';
import { CircleSlash, CreditCard, Route, Timer } from 'lucide-react';
import { counted, formatBalance, formatWait } from '../../utils/format.js';
import { Figures } from '../common/Figures.jsx';

export function DayFigures({ totals }) {
  const { booked, completed, cancelled, noDriver, waitSeconds, promisedSeconds } = totals;

  return (
    <Figures
      figures={[
        {
          label: 'Rides completed',
          value: completed,
          note: `of ${booked} booked, ${cancelled} cancelled`,
          icon: Route,
          tone: 'primary',
        },
        {
          label: 'Card takings',
          value: formatBalance(totals.takings),
          note: counted(totals.charges, 'payment'),
          icon: CreditCard,
          tone: 'success',
        },
        {
          label: 'Median pickup wait',
          value: waitSeconds === null ? '–' : formatWait(waitSeconds),
          note:
            promisedSeconds === null
              ? 'from booking to arrival'
              : `${formatWait(promisedSeconds)} promised`,
          icon: Timer,
          tone: 'warning',
        },
        {
          label: 'Lost to no driver',
          value: noDriver,
          note: `${formatMoney(totals.lostFares)} in fares`,
          icon: CircleSlash,
          tone: 'danger',
        },
      ]}
    />
  );
}
