import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { IconDisc } from '../../../../components/Icon.js';
import { statusTone } from '../../../../components/Pill.js';
import { useHardwareBack } from '../../../../hooks/useHardwareBack.js';
import { useServices } from '../../../../hooks/useServices.js';
import { describeEnding } from '../../describeEnding.js';
import { useRebook } from '../../hooks/useRebook.js';
import { Headline } from './Headline.js';
import { TripSummary } from './TripSummary.js';

export function Outcome({ ride }) {
  const { t } = useTranslation();
  const icon = ride.status === 'no_driver' ? 'hourglass-disabled' : 'block';
  return (
    <>
      <Headline
        status={ride.status}
        message={describeEnding(ride, t)}
        left={<IconDisc name={icon} tone={statusTone(ride.status)} size={48} />}
      />
      <TripSummary pickup={ride.pickup} dropoff={ride.dropoff} />
    </>
  );
}

export function OutcomeActions({ ride }) {
  const { t } = useTranslation();
  const { finish } = useServices().rider.rides;
  const rebook = useRebook({ ...ride, pickup: ride.rescuePickup ?? ride.pickup }, ride.pickupNote);
  useHardwareBack(finish);

  if (ride.cancelledBy === 'rider') {
    return (
      <>
        <Button label={t('app.done')} onPress={finish} />
        <Button label={t('rider.ending.bookAgain')} variant="text" {...rebook} />
      </>
    );
  }
  return (
    <>
      <Button
        label={t(ride.status === 'no_driver' ? 'rider.ending.retry' : 'rider.ending.bookAgain')}
        icon="refresh"
        {...rebook}
      />
      <Button label={t('app.close')} variant="text" onPress={finish} />
    </>
  );
}
