import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '../../../../components/Card.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Pill } from '../../../../components/Pill.js';
import { Plate } from '../../../../components/Plate.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useStyles } from '../ShiftScreen.styles.js';

const DAYS_IN_WEEK = 7;

export function CarCard({ shift }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { vehicle } = shift;
  return (
    <Card flush>
      {vehicle ? (
        <Row style={styles.car}>
          <Stack grow>
            <Text variant="bodyStrong">{vehicle.model}</Text>
            <Text variant="small" color="textMuted">
              {format.colour(vehicle.colour)}
            </Text>
            {shift.obstacle === 'out_of_service' && (
              <Pill tone="danger" label={t('driver.car.outOfService')} style={styles.carState} />
            )}
          </Stack>
          <Plate plate={vehicle.plate} />
        </Row>
      ) : (
        <ListRow icon="directions-car" tone="neutral" title={t('driver.car.none')} />
      )}
      <Divider />
      <HoursRow hours={shift.hours} />
    </Card>
  );
}

function HoursRow({ hours }) {
  const { t } = useTranslation();
  if (!hours) return <ListRow icon="schedule" tone="neutral" title={t('driver.car.noHours')} />;
  const days = hours.days.map((day) => t(`driver.car.days.${day}`));
  return (
    <ListRow
      icon="schedule"
      title={t('driver.car.hours', hours)}
      detail={days.length === DAYS_IN_WEEK ? t('driver.car.everyDay') : days.join(', ')}
    />
  );
}
