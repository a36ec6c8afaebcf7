import { useTranslation } from 'react-i18next';
import { AgreedTime } from '../../../../components/AgreedTime.js';
import { Amount } from '../../../../components/Amount.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { MessageButton } from '../../../../components/messages/MessageButton.js';
import { Notice } from '../../../../components/Notice.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';

/** Until the rider is on board the note comes first, since a small phone scrolls. */
export function RideDetails({ job: { ride, status }, beforePickup }) {
  const { t } = useTranslation();
  const { sendMessage } = useServices().driver.trip;
  const nameLines = useShortPhone() ? 1 : 2;
  const note = ride.pickupNote && <Notice icon="edit-note" message={ride.pickupNote} />;
  return (
    <Stack gap="sm">
      <Row>
        <Stack grow>
          <Text role="heading" variant="h3" numberOfLines={nameLines}>
            {ride.rider.firstName}
          </Text>
        </Stack>
        <MessageButton ride={ride} sender="driver" send={sendMessage} />
        <Amount value={ride.fare} variant="h3" />
      </Row>
      <AgreedTime ride={ride} />
      {beforePickup && note}
      <RouteEnds pickup={ride.pickup} dropoff={ride.dropoff} />
      {status === 'assigned' && note}
      {ride.rescuePickup && status !== 'in_progress' && (
        <Notice icon="car-repair" message={t('driver.ride.rescue')} />
      )}
    </Stack>
  );
}
