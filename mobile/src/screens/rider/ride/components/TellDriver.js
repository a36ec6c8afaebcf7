import { isDriven } from '@tyari/common/rideStates.js';
import { useState } from 'react';
import { Row, Stack } from '../../../../components/Layout.js';
import { MessageButton } from '../../../../components/messages/MessageButton.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useStyles } from '../RideScreen.styles.js';
import { PickupNote } from './PickupNote.js';

export function TellDriver({ ride }) {
  const styles = useStyles();
  const { sendMessage } = useServices().rider.rides;
  const [draft, setDraft] = useState(null);
  // A note that is being written outlasts the loss of its driver.
  if (!isDriven(ride.status) && !ride.pickupNote && draft === null) return null;

  return (
    <Row gap="xs" style={styles.tellDriver}>
      <Stack grow>
        <PickupNote ride={ride} draft={draft} setDraft={setDraft} />
      </Stack>
      <MessageButton ride={ride} sender="rider" send={sendMessage} />
    </Row>
  );
}
