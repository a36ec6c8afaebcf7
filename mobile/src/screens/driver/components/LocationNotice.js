import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../../hooks/useServices.js';
import { selectLocationSilent } from '../../../store/driverSlice.js';
import { useLocationConsent } from '../hooks/useLocationConsent.js';
import { usePermissions } from '../hooks/usePermissions.js';
import { useShift } from '../hooks/useShift.js';
import { ActionNotice } from './ActionNotice.js';

/** Says why dispatch can't see the car, if it can't. */
export function LocationNotice() {
  const { t } = useTranslation();
  const { location, driver } = useServices();
  const { locationMissing, locationRefused } = usePermissions();
  const onShift = useShift().data?.onShift;
  const silent = useSelector(selectLocationSilent);

  const consent = useLocationConsent({
    onGranted: driver.tracking.resume,
    // After a refusal the system may not ask again, which leaves its settings.
    onRefused: location.openSettings,
  });

  // A phone that joins a running shift has never been asked.
  if (onShift ? locationMissing : locationRefused) {
    return (
      <>
        <ActionNotice
          tone="danger"
          icon="location-off"
          title={t('driver.location.refusedTitle')}
          message={t('driver.location.refusedMessage')}
          actionLabel={t('driver.location.allow')}
          onAction={consent.ask}
        />
        {consent.disclosure}
      </>
    );
  }
  if (!silent) return null;
  return (
    <ActionNotice
      tone="danger"
      icon="gps-off"
      title={t('driver.location.silentTitle')}
      message={t('driver.location.silentMessage')}
      actionLabel={t('app.tryAgain')}
      onAction={driver.tracking.resume}
    />
  );
}
