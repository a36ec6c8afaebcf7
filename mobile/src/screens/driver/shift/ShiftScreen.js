import { useTranslation } from 'react-i18next';
import { Announcement } from '../../../components/Announcement.js';
import { QueryState } from '../../../components/States.js';
import { DriverScreen } from '../components/DriverScreen.js';
import { SilentAlarmHint } from '../components/SilentAlarm.js';
import { useShift } from '../hooks/useShift.js';
import { CarCard } from './components/CarCard.js';
import { NextRidesCard } from './components/NextRidesCard.js';
import { ShiftNotices } from './components/ShiftNotices.js';
import { StatusCard } from './components/StatusCard.js';
import { SummaryCard } from './components/SummaryCard.js';

export function ShiftScreen() {
  const { t } = useTranslation();
  const query = useShift();
  const shift = query.data;
  return (
    <DriverScreen inTabs title={t('driver.tabs.shift')}>
      <ShiftNotices shift={shift} />
      <Announcement />
      {shift ? (
        <>
          <StatusCard shift={shift} />
          {shift.onShift && <NextRidesCard shift={shift} />}
          {shift.onShift && <SummaryCard shift={shift} />}
          <CarCard shift={shift} />
          {shift.onShift && <SilentAlarmHint />}
          {shift.endedAt && <SummaryCard shift={shift} />}
        </>
      ) : (
        <QueryState query={query} />
      )}
    </DriverScreen>
  );
}
