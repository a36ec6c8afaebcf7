import { weekdayOf } from '@tyari/common/cityTime.js';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { formatDay, formatNumber, WEEKDAYS } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { WaitChart } from '../today/WaitChart.jsx';
import { etaScaleForm } from './settingsForms.js';

const withLabel = (row) => ({
  ...row,
  label: `${WEEKDAYS[weekdayOf(row.day) - 1]} ${formatDay(row.day, 'd')}`,
});

function verdict({ pickups, etaScale, suggestedScale, learning }) {
  if (learning.isInUse) return t('settings.pickups.learned', learning);
  if (suggestedScale === null) return t('settings.pickups.tooFew');
  if (suggestedScale === etaScale) return t('settings.pickups.onTime', { pickups });
  const figures = { pickups, scale: suggestedScale };
  return suggestedScale > etaScale
    ? t('settings.pickups.later', figures)
    : t('settings.pickups.sooner', figures);
}

function WeekChart({ heading, days, ...chart }) {
  return (
    <div className="min-w-0">
      <h3 className="mb-2 text-sm font-medium text-text-muted">{heading}</h3>
      <WaitChart rows={days.map(withLabel)} {...chart} />
    </div>
  );
}

export function PickupTimes({ report }) {
  const openForm = useFormModal();

  return (
    <div className="grid gap-4 md:grid-cols-2 xl:grid-cols-[1fr_1fr_16rem]">
      <WeekChart
        heading={t('settings.pickups.heading')}
        title={t('settings.pickups.chart')}
        days={report.days}
        whenEmpty={t('settings.pickups.empty')}
      />
      <WeekChart
        heading={t('settings.trips.heading')}
        title={t('settings.trips.chart')}
        days={report.tripDays}
        actualField="actualSeconds"
        whenEmpty={t('settings.trips.empty')}
      />
      <div className="flex flex-col rounded-lg bg-background p-4 text-sm md:max-xl:col-span-2">
        <h3 className="font-medium text-text-muted">{t('settings.scale.title')}</h3>
        <p className="text-[28px] font-bold">× {formatNumber(report.etaScale)}</p>
        <p className="mb-3 flex-1 text-text-muted">{verdict(report)}</p>
        <Button onClick={() => openForm(etaScaleForm(report))}>{t('settings.scale.change')}</Button>
      </div>
    </div>
  );
}
