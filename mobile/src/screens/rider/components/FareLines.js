import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../hooks/useFormat.js';

/** `lines` are `{ code, amount }`, as on a receipt. */
export function FareLines({ lines, total }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Stack gap="xs">
      {lines.map(({ code, amount }) => (
        <Row key={code} accessible spread>
          <Text variant="small" color="textMuted">
            {t(`ride.fare.${code}`)}
          </Text>
          <Text variant="small">{money(amount)}</Text>
        </Row>
      ))}
      <Row accessible spread>
        <Text variant="bodyStrong">{t('ride.fare.total')}</Text>
        <Text variant="h2">{money(total)}</Text>
      </Row>
    </Stack>
  );
}
