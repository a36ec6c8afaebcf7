import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';
import { DriverRow } from '../../components/DriverRow.js';
import { Eta } from './Eta.js';
import { Headline } from './Headline.js';
import { TripSummary } from './TripSummary.js';

export function Tracking({ ride }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const roomy = !useShortPhone();
  const paying = ride.status === 'awaiting_payment';
  const driverIsNew = ride.reassigned && !ride.arrivedAt;
  return (
    <>
      <Headline
        status={ride.status}
        message={t(driverIsNew ? 'rider.ride.newDriver' : `rider.ride.hint.${ride.status}`, {
          destination: ride.dropoff.label,
        })}
        right={
          paying ? (
            <Text variant="h2">{money(ride.fare)}</Text>
          ) : (
            ride.status !== 'arrived' && <Eta />
          )
        }
      />
      <Divider />
      <DriverRow driver={ride.driver} vehicle={ride.vehicle} />
      {roomy && !paying && (
        <TripSummary pickup={ride.pickup} dropoff={ride.dropoff} fare={ride.fare} />
      )}
    </>
  );
}
