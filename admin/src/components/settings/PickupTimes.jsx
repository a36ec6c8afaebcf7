import { weekdayOf } from '@tyari/common/cityTime.js';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { formatDay, formatNumber, WEEKDAYS } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { WaitChart } from '../today/WaitChart.jsx';
import { etaScaleForm } from './settingsForms.js';

const dayLabel = (day) => `${WEEKDAYS[weekdayOf(day) - 1]} ${formatDay(day, 'd')}`;

function verdict({ pickups, etaScale, suggestedScale }) {
  if (suggestedScale === null) return t('settings.pickups.tooFew');
  if (suggestedScale === etaScale) return t('settings.pickups.onTime', { pickups });
  const figures = { pickups, scale: suggestedScale };
  return suggestedScale > etaScale
    ? t('settings.pickups.later', figures)
    : t('settings.pickups.sooner', figures);
}

export function PickupTimes({ report }) {
  const openForm = useFormModal();

  return (
    <div className="grid gap-4 md:grid-cols-[minmax(0,1fr)_14rem] xl:grid-cols-[minmax(0,1fr)_18rem]">
      <WaitChart
        title={t('settings.pickups.chart')}
        rows={report.days.map((row) => ({ ...row, label: dayLabel(row.day) }))}
        whenEmpty={t('settings.pickups.empty')}
      />
      <div className="flex flex-col rounded-lg bg-background p-4 text-sm">
        <h3 className="font-medium text-text-muted">{t('settings.scale.title')}</h3>
        <p className="text-[28px] font-bold">× {formatNumber(report.etaScale)}</p>
        <p className="mb-3 flex-1 text-text-muted">{verdict(report)}</p>
        <Button onClick={() => openForm(etaScaleForm(report))}>{t('settings.scale.change')}</Button>
      </div>
    </div>
  );
}
