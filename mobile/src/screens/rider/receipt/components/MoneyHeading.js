import { IconDisc } from '../../../../components/Icon.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';

export function MoneyHeading({ icon, tone, title, at }) {
  const { dateTime } = useFormat();
  return (
    <Row>
      <IconDisc name={icon} tone={tone} />
      <Stack grow>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textMuted">
          {dateTime(at)}
        </Text>
      </Stack>
    </Row>
  );
}
