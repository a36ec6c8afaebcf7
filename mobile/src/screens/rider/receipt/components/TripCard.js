import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '../../../../components/Card.js';
import { Fact } from '../../../../components/Fact.js';
import { Stack } from '../../../../components/Layout.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { spacing } from '../../../../styles/theme/spacing.js';
import { DriverRow } from '../../components/DriverRow.js';
import { MapPreview } from '../../components/MapPreview.js';

export function TripCard({ ride }) {
  const { t } = useTranslation();
  const { dateTime, km, time } = useFormat();
  const { pickup, dropoff, routeGeometry, startedAt, endedAt } = ride;
  return (
    <Card flush>
      {routeGeometry && (
        <MapPreview pickup={pickup} dropoff={dropoff} routeGeometry={routeGeometry} />
      )}
      <Stack gap="md" style={{ padding: spacing.lg }}>
        <RouteEnds pickup={pickup} dropoff={dropoff} />
        <Divider />
        <Stack gap="xs">
          <Fact label={t('rider.receipt.booked')} value={dateTime(ride.createdAt)} />
          {startedAt && endedAt && (
            <Fact label={t('rider.receipt.trip')} value={`${time(startedAt)} – ${time(endedAt)}`} />
          )}
          <Fact label={t('rider.receipt.distance')} value={km(ride.distanceKm)} />
        </Stack>
        {ride.vehicle && (
          <>
            <Divider />
            <DriverRow driver={ride.driver} vehicle={ride.vehicle} />
          </>
        )}
      </Stack>
    </Card>
  );
}
