import { Avatar } from '../../../components/Avatar.js';
import { Row, Stack } from '../../../components/Layout.js';
import { Plate } from '../../../components/Plate.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useShortPhone } from '../../../hooks/useShortPhone.js';

/** `driver` is null on an old ride whose driver has since been erased. */
export function DriverRow({ driver, vehicle }) {
  const { colour } = useFormat();
  // On a small phone the name needs the whole width, so the plate moves down a line.
  const tight = useShortPhone();
  const plate = <Plate plate={vehicle.plate} />;
  return (
    <Row accessible>
      {driver && (
        <Avatar name={driver.fullName} photoUrl={driver.photoUrl} size={tight ? 40 : 48} />
      )}
      <Stack grow>
        {driver && (
          <Text variant="bodyStrong" numberOfLines={3}>
            {driver.fullName}
          </Text>
        )}
        <Row gap="sm">
          <Stack grow>
            <Text variant="small" color="textMuted">
              {vehicle.model} · {colour(vehicle.colour)}
            </Text>
          </Stack>
          {tight && plate}
        </Row>
      </Stack>
      {!tight && plate}
    </Row>
  );
}
