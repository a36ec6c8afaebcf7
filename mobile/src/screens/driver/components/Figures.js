import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount.js';
import { Icon } from '../../../components/Icon.js';
import { Row, Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../hooks/useFormat.js';

/** The card total, rides and distance of a shift or a day. */
export function Figures({ summary }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row spread gap="sm">
      <Stack accessible>
        <Text variant="caption" color="textMuted">
          {t('driver.summary.cardTotal')}
        </Text>
        <Amount value={summary.cardTotal} variant="h2" color="primary" />
        {Number(summary.refunded) > 0 && (
          <Text variant="caption" color="textMuted">
            {t('driver.summary.afterRefunds', { refunded: format.money(summary.refunded) })}
          </Text>
        )}
      </Stack>
      <Stack gap="xs">
        <Figure icon="local-taxi" value={t('driver.summary.rides', { count: summary.rides })} />
        <Figure icon="route" value={format.km(summary.distanceKm)} />
      </Stack>
    </Row>
  );
}

function Figure({ icon, value }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} />
      <Text variant="smallStrong">{value}</Text>
    </Row>
  );
}
