import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';

/** The ride's state, with a sentence on what it means for the rider. */
export function Headline({ status, message, left, right }) {
  const { t } = useTranslation();
  const short = useShortPhone();
  return (
    <Row>
      {left}
      <Stack grow>
        <Text role="heading" variant={short ? 'bodyStrong' : 'h3'}>
          {t(`ride.status.${status}`)}
        </Text>
        <Text variant="small" color="textMuted">
          {message}
        </Text>
      </Stack>
      {right}
    </Row>
  );
}
