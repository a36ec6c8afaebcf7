import { isBatteryKnown, isBatteryLow } from '@tyari/common/battery.js';
import { MINUTE } from '@tyari/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice.js';
import { useClock } from '../../../../hooks/useClock.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useServices } from '../../../../hooks/useServices.js';
import { ActionNotice } from '../../components/ActionNotice.js';
import { BatteryDialog } from './BatteryDialog.js';

const HANDOVER_SHOWN_MS = 45 * MINUTE;

/** What limits the rides of a driver who can still get some. */
export function CarNotices({ shift }) {
  return (
    <>
      {!isBatteryKnown(shift) && <BatteryQuestion />}
      {isBatteryLow(shift) && shift.spareMetres > 0 && <LowBatteryNotice shift={shift} />}
      {shift.handoverAt && <HandoverNotice at={shift.handoverAt} />}
    </>
  );
}

function BatteryQuestion() {
  const { t } = useTranslation();
  const { update } = useServices().driver.shift;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionNotice
        icon="battery-unknown"
        message={t('driver.battery.why')}
        actionLabel={t('driver.battery.give')}
        onAction={() => setAsking(true)}
      />
      {asking && (
        <BatteryDialog
          action={(batteryPercent) => update({ batteryPercent })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function LowBatteryNotice({ shift: { batteryPercent, spareMetres } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Notice
      tone="warning"
      icon="battery-alert"
      title={t('driver.battery.lowTitle', { percent: batteryPercent })}
      message={t('driver.battery.lowMessage', {
        distance: format.km((spareMetres / 1000).toFixed(1)),
      })}
    />
  );
}

function HandoverNotice({ at }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNear = useClock((now) => new Date(at) - now < HANDOVER_SHOWN_MS);
  if (!isNear) return null;
  return <Notice icon="swap-horiz" message={t('driver.car.handover', { time: format.time(at) })} />;
}
