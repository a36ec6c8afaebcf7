import { LOW_BATTERY_PERCENT } from '@tyari/common/limits.js';
import classNames from 'classnames';
import { BatteryFull, BatteryLow, BatteryMedium } from 'lucide-react';
import { t } from '../../services/i18n.js';

const NEARLY_FULL_PERCENT = 75;

export function Battery({ percent }) {
  if (percent === null) return null;
  const isLow = percent <= LOW_BATTERY_PERCENT;
  const Charged = percent >= NEARLY_FULL_PERCENT ? BatteryFull : BatteryMedium;

  return (
    <span
      className={classNames('inline-flex items-center gap-1 align-bottom', {
        'font-semibold text-danger-text': isLow,
      })}
    >
      {isLow ? <BatteryLow size={16} /> : <Charged size={16} />}
      <span className="sr-only">{t('live.car.battery')}</span>
      {percent}%
    </span>
  );
}
