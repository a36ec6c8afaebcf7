import { Amount } from '../../../../components/Amount.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { useStyles } from '../RideScreen.styles.js';

export function TripSummary({ pickup, dropoff, fare }) {
  const styles = useStyles();
  return (
    <Row style={styles.summary}>
      <Stack grow>
        <RouteEnds compact pickup={pickup} dropoff={dropoff} />
      </Stack>
      {fare && <Amount variant="bodyStrong" value={fare} />}
    </Row>
  );
}
