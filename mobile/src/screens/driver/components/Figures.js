import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../hooks/useFormat.js';

/** The rides, distance and card total of a shift or a day. */
export function Figures({ summary }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row spread>
      <Figure label={t('driver.summary.rides')} value={summary.rides} />
      <Figure label={t('driver.summary.distance')} value={format.km(summary.distanceKm)} />
      <Figure
        label={t('driver.summary.cardTotal')}
        value={format.money(summary.cardTotal)}
        color="primary"
      />
    </Row>
  );
}

function Figure({ label, value, color }) {
  return (
    <Stack accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="h3" color={color}>
        {value}
      </Text>
    </Stack>
  );
}
