import { formatDuration } from '@tyari/common/format.js';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '../../../../components/Card.js';
import { Fact } from '../../../../components/Fact.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { Pill } from '../../../../components/Pill.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';

function Remark({ shift: { endedAt, endedBy, corrected } }) {
  const { t } = useTranslation();
  if (corrected) return <Pill label={t('hours.corrected')} />;
  if (!endedAt) return <Pill label={t('hours.running')} tone="success" />;
  return endedBy === 'system' && <Pill label={t('hours.forgotten')} tone="warning" />;
}

export function WorkedShiftCard({ shift }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { startedAt, endedAt, breakSeconds, chargingSeconds, lostRides } = shift;
  const duration = (seconds) => t('hours.duration', { time: formatDuration(seconds) });

  return (
    <Card>
      <Stack gap="xs">
        <Row spread>
          <Text role="heading" variant="bodyStrong">
            {format.period(startedAt, endedAt)}
          </Text>
          <Remark shift={shift} />
        </Row>
        <Fact
          label={t('hours.worked')}
          value={duration(shift.workedSeconds)}
          variant="bodyStrong"
        />
        {breakSeconds > 0 && <Fact label={t('hours.breaks')} value={duration(breakSeconds)} />}
        {chargingSeconds > 0 && (
          <Fact label={t('driver.shift.pause.charging')} value={duration(chargingSeconds)} />
        )}
        <Fact label={t('hours.driven')} value={format.km(shift.drivenKm)} />
        <Fact
          label={t('driver.summary.rides', { count: shift.rides })}
          value={format.money(shift.cardTotal)}
        />
      </Stack>
      {lostRides.length > 0 && (
        <>
          <Divider />
          <Stack gap="xs">
            {lostRides.map(({ at, reason }, index) => (
              <Fact key={index} label={t(`hours.lost.${reason}`)} value={format.time(at)} />
            ))}
          </Stack>
        </>
      )}
    </Card>
  );
}
