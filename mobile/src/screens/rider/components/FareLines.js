import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount.js';
import { Row, Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';

/** `lines` are `{ code, amount }`, as on a receipt. */
export function FareLines({ lines, total }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {lines.map(({ code, amount }) => (
        <Row key={code} accessible spread>
          <Text variant="small" color="textMuted">
            {t(`ride.fare.${code}`)}
          </Text>
          <Amount variant="small" value={amount} />
        </Row>
      ))}
      <Row accessible spread>
        <Text variant="bodyStrong">{t('ride.fare.total')}</Text>
        <Amount variant="h2" value={total} />
      </Row>
    </Stack>
  );
}
