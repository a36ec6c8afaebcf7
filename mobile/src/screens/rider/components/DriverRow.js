import { Avatar } from '../../../components/Avatar.js';
import { Row, Stack } from '../../../components/Layout.js';
import { Plate } from '../../../components/Plate.js';
import { Text } from '../../../components/Text.js';

export function DriverRow({ driver, vehicle }) {
  return (
    <Row accessible>
      {driver?.fullName && <Avatar name={driver.fullName} photoUrl={driver.photoUrl} />}
      <Stack grow>
        <Text variant="bodyStrong">{driver?.fullName}</Text>
        <Row spread gap="sm">
          <Text variant="small" color="textMuted" shrinks>
            {vehicle.model} · {vehicle.colour}
          </Text>
          <Plate plate={vehicle.plate} />
        </Row>
      </Stack>
    </Row>
  );
}
