import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Screen } from '../../../components/Screen.js';
import { useHardwareBack } from '../../../hooks/useHardwareBack.js';
import { useServices } from '../../../hooks/useServices.js';
import { useFollowedRide } from '../hooks/useFollowedRide.js';
import { RateButton } from './components/RateButton.js';
import { RideRecord } from './components/RideRecord.js';

/** The receipt of the ride that has just been paid. */
export function NewReceiptScreen() {
  const { t } = useTranslation();
  const { finish } = useServices().rider.rides;
  const ride = useFollowedRide();
  useHardwareBack(finish);
  if (!ride) return null;

  return (
    <Screen
      title={t('rider.receipt.title')}
      backIcon="close"
      onBack={finish}
      footer={
        ride.rating ? <Button label={t('app.done')} onPress={finish} /> : <RateButton ride={ride} />
      }
    >
      <RideRecord ride={ride} />
    </Screen>
  );
}
