import { isBatteryKnown, isBatteryLow } from '@tyari/common/battery.js';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { DialogRow } from '../../../../components/account/DialogRow.js';
import { Card } from '../../../../components/Card.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Pill } from '../../../../components/Pill.js';
import { Plate } from '../../../../components/Plate.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useStyles } from '../ShiftScreen.styles.js';
import { BatteryDialog } from './BatteryDialog.js';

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
      {shift.onShift && <BatteryRow shift={shift} />}
      <HoursRow hours={shift.hours} />
    </Card>
  );
}

function BatteryRow({ shift }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { update } = useServices().driver.shift;
  const low = isBatteryLow(shift);
  const row = isBatteryKnown(shift)
    ? {
        icon: low ? 'battery-alert' : 'battery-charging-full',
        tone: low ? 'danger' : 'success',
        title: t('driver.battery.level', { percent: shift.batteryPercent }),
        detail: t('driver.battery.estimated', { time: format.time(shift.batteryAt) }),
      }
    : {
        icon: 'battery-unknown',
        tone: 'neutral',
        title: t('driver.battery.unknown'),
        detail: t('driver.battery.notGiven'),
      };
  const action = (percent) => update({ batteryPercent: percent });
  return <DialogRow {...row} dialog={BatteryDialog} dialogProps={{ action }} />;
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
