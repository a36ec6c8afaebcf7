import { MINUTE } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../../../components/Notice.js';
import { useClock } from '../../../../hooks/useClock.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';
import { selectEndedJob } from '../../../../store/driverJobs.js';
import { selectOutbox } from '../../../../store/driverSlice.js';
import { ActionNotice } from '../../components/ActionNotice.js';
import { LocationNotice } from '../../components/LocationNotice.js';
import { OutboxNotice } from '../../components/OutboxNotice.js';
import { usePermissions } from '../../hooks/usePermissions.js';
import { EndedRideCard } from './EndedRideCard.js';
import { RefusedPayment } from './RefusedPayment.js';

const LOST_RIDE_SHOWN_MS = 15 * MINUTE;

/** What needs the driver's attention, the most urgent first. */
export function ShiftNotices({ shift }) {
  const ended = useSelector(selectEndedJob);
  const refused = useSelector(selectOutbox).filter((entry) => entry.refusal);
  return (
    <>
      {refused.map((entry) => (
        <RefusedPayment key={entry.id} entry={entry} />
      ))}
      {ended && !refused.some(({ rideId }) => rideId === ended.ride.id) && (
        <EndedRideCard job={ended} />
      )}
      <OutboxNotice />
      {shift?.lostRide && <LostRideNotice shift={shift} />}
      <LocationNotice />
      {shift?.onShift && <NotificationsNotice />}
    </>
  );
}

function LostRideNotice({ shift: { lostRide, pause } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const recent = useClock((now) => now - new Date(lostRide.at) < LOST_RIDE_SHOWN_MS);
  if (lostRide.reason === 'declined' || (!recent && pause !== 'unanswered')) return null;
  return (
    <Notice
      tone="warning"
      title={t('driver.lost.title', { time: format.time(lostRide.at) })}
      message={t(`driver.lost.${lostRide.reason}`)}
    />
  );
}

function NotificationsNotice() {
  const { t } = useTranslation();
  const { location } = useServices();
  const online = useOnline();
  const { notificationsRefused, pushesFailing } = usePermissions();
  if (pushesFailing && online) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title={t('driver.notifications.failingTitle')}
        message={t('driver.notifications.failingMessage')}
      />
    );
  }
  if (!notificationsRefused) return null;
  return (
    <ActionNotice
      tone="warning"
      icon="notifications-off"
      title={t('driver.notifications.refusedTitle')}
      message={t('driver.notifications.refusedMessage')}
      actionLabel={t('driver.notifications.openSettings')}
      onAction={location.openSettings}
    />
  );
}
