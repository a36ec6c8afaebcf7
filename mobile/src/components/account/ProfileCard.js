import { formatPhone } from '@tyari/common/phone.js';
import { useUser } from '../../hooks/useUser.js';
import { Avatar } from '../Avatar.js';
import { Card } from '../Card.js';
import { Row, Stack } from '../Layout.js';
import { Text } from '../Text.js';

/** The user's name and number. A driver's card is given the full name and the photo. */
export function ProfileCard({ name, photoUrl }) {
  const user = useUser();
  const shownName = name ?? user.firstName;
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={shownName} photoUrl={photoUrl} size={64} />
        <Stack grow gap="xs">
          <Text variant="h3">{shownName}</Text>
          <Text color="textMuted">{formatPhone(user.phone)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
