import { isBatteryKnown, isBatteryLow } from '@tyari/common/battery.js';
import { useTranslation } from 'react-i18next';
import { DialogRow } from '../../../../components/DialogRow.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useServices } from '../../../../hooks/useServices.js';
import { BatteryDialog } from './BatteryDialog.js';

function describeBattery(shift, t, format) {
  if (!isBatteryKnown(shift)) {
    return {
      icon: 'battery-unknown',
      tone: 'warning',
      title: t('driver.battery.question'),
      detail: t('driver.battery.why'),
    };
  }
  const low = isBatteryLow(shift);
  return {
    icon: low ? 'battery-alert' : 'battery-charging-full',
    tone: low ? 'danger' : 'success',
    title: t(low ? 'driver.battery.lowTitle' : 'driver.battery.level', {
      percent: shift.batteryPercent,
    }),
    detail:
      low && shift.spareMetres > 0
        ? t('driver.battery.lowMessage', { distance: format.metres(shift.spareMetres) })
        : t('driver.battery.estimated', { time: format.time(shift.batteryAt) }),
  };
}

/** The level, or the question for it. Tapping it gives a new one. */
export function BatteryRow({ shift }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { update } = useServices().driver.shift;
  const action = (batteryPercent) => update({ batteryPercent });
  return (
    <DialogRow
      {...describeBattery(shift, t, format)}
      dialog={BatteryDialog}
      dialogProps={{ action }}
    />
  );
}
