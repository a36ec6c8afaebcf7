import { isBatteryKnown, isBatteryLow } from '@tyari/common/battery.js';
import classNames from 'classnames';
import { BatteryFull, BatteryLow, BatteryMedium } from 'lucide-react';
import { t } from '../../services/i18n.js';

const NEARLY_FULL_PERCENT = 75;

export function Battery({ car }) {
  const percent = car.batteryPercent;
  if (percent === null) return null;
  if (!isBatteryKnown(car)) {
    return <span className="text-text-muted">{t('live.car.batteryWas', { percent })}</span>;
  }
  const isLow = isBatteryLow(car);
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
