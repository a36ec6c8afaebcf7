import { CircleSlash, CreditCard, Route, Timer } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatMoney, formatNumber, formatWait } from '../../utils/format.js';
import { Figures } from '../common/Figures.jsx';

export function DayFigures({ totals }) {
  const { booked, completed, cancelled, noDriver, waitSeconds, promisedSeconds } = totals;
  const hasMoney = 'takings' in totals;

  return (
    <Figures
      figures={[
        {
          label: t('today.rides.figure'),
          value: formatNumber(completed),
          note: t('today.rides.note', { booked, cancelled }),
          icon: Route,
          tone: 'primary',
        },
        hasMoney && {
          label: t('today.takings.title'),
          value: formatMoney(totals.takings),
          note: t('today.takings.note', { count: totals.charges }),
          icon: CreditCard,
          tone: 'success',
        },
        {
          label: t('today.wait.figure'),
          value: waitSeconds === null ? '–' : formatWait(waitSeconds),
          note:
            promisedSeconds === null
              ? t('today.wait.note')
              : t('today.wait.notePromised', { wait: formatWait(promisedSeconds) }),
          icon: Timer,
          tone: 'neutral',
        },
        {
          label: t('today.lost.figure'),
          value: formatNumber(noDriver),
          note: hasMoney && t('today.lost.note', { amount: formatMoney(totals.lostFares) }),
          icon: CircleSlash,
          tone: noDriver > 0 ? 'danger' : 'neutral',
        },
      ]}
    />
  );
}
