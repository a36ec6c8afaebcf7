import { Row, Stack } from '../../../../components/Layout.js';
import { MessageButton } from '../../../../components/messages/MessageButton.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useStyles } from '../RideScreen.styles.js';
import { PickupNote } from './PickupNote.js';

export function TellDriver({ ride }) {
  const styles = useStyles();
  const { sendMessage } = useServices().rider.rides;
  return (
    <Row gap="xs" style={styles.tellDriver}>
      <Stack grow>
        <PickupNote ride={ride} />
      </Stack>
      <MessageButton ride={ride} sender="rider" send={sendMessage} />
    </Row>
  );
}
