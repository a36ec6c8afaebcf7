import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card.js';
import { Row } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { Figures } from '../../components/Figures.js';

export function SummaryCard({ shift: { onShift, startedAt, endedAt, summary } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row spread>
        <Text variant="bodyStrong">
          {t(onShift ? 'driver.summary.thisShift' : 'driver.summary.lastShift')}
        </Text>
        <Text variant="small" color="textMuted">
          {onShift
            ? t('driver.shift.since', { time: format.time(startedAt) })
            : format.period(startedAt, endedAt)}
        </Text>
      </Row>
      <Figures summary={summary} />
    </Card>
  );
}
