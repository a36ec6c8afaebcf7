import { Row, Stack } from '../../../../components/Layout.js';
import { Notice } from '../../../../components/Notice.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';

export function RideDetails({ job: { ride, status } }) {
  const format = useFormat();
  return (
    <Stack gap="sm">
      <Row>
        <Stack grow>
          <Text role="heading" variant="h3" numberOfLines={2}>
            {ride.rider.firstName}
          </Text>
        </Stack>
        <Text variant="h3">{format.money(ride.fare)}</Text>
      </Row>
      {status !== 'in_progress' && Boolean(ride.pickupNote) && (
        <Notice icon="chat" message={ride.pickupNote} />
      )}
      <RouteEnds pickup={ride.pickup} dropoff={ride.dropoff} />
    </Stack>
  );
}
