import { Row, Stack } from '../../../../components/Layout.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useStyles } from '../RideScreen.styles.js';

export function TripSummary({ pickup, dropoff, fare }) {
  const styles = useStyles();
  const { money } = useFormat();
  return (
    <Row style={styles.summary}>
      <Stack grow>
        <RouteEnds compact pickup={pickup} dropoff={dropoff} />
      </Stack>
      {fare && <Text variant="bodyStrong">{money(fare)}</Text>}
    </Row>
  );
}
