import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import street from '../../../../../assets/street.png';
import { Card } from '../../../../components/Card.js';
import { IconDisc } from '../../../../components/Icon.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { Notice } from '../../../../components/Notice.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';
import { useTheme } from '../../../../styles/theme/index.js';
import { usePermissions } from '../../hooks/usePermissions.js';
import { PAUSE_ICONS } from '../../pauses.js';
import { useStyles } from '../ShiftScreen.styles.js';
import { useAvailability } from '../hooks/useAvailability.js';
import { ShiftControls } from './ShiftControls.js';

const LOOKS = {
  off: { icon: 'power-settings-new', tone: 'neutral' },
  ending: { icon: 'location-off', tone: 'neutral' },
  otherPhone: { icon: 'phonelink-ring', tone: 'warning' },
  closingRide: { icon: 'hourglass-top', tone: 'warning' },
  ready: { icon: 'sensors', tone: 'success' },
  unreachable: { icon: 'sensors-off', tone: 'warning' },
  break: { icon: PAUSE_ICONS.break, tone: 'warning' },
  charging: { icon: PAUSE_ICONS.charging, tone: 'primary' },
  unanswered: { icon: 'pause', tone: 'danger' },
  paused_by_ops: { icon: 'pause', tone: 'warning' },
  out_of_service: { icon: 'car-repair', tone: 'danger' },
  battery: { icon: 'battery-alert', tone: 'danger' },
  handover: { icon: 'swap-horiz', tone: 'warning' },
  position: { icon: 'gps-not-fixed', tone: 'warning' },
};

/** Whether rides can come in, and the controls that change that. */
export function StatusCard({ shift }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { tones } = useTheme();
  const roomy = !useShortPhone();
  const availability = useAvailability(shift);
  const { icon, tone } = LOOKS[availability];
  const { ringsWhenLocked } = usePermissions();
  const message = availability === 'ready' && !ringsWhenLocked ? 'keepOpen' : 'message';
  const endedByOthers = !shift.onShift && shift.endedBy && shift.endedBy !== 'driver';

  return (
    <Card tone={roomy ? undefined : tone}>
      {roomy && (
        <Stack aria-hidden style={[styles.scene, { backgroundColor: tones[tone].tint }]}>
          <Image source={street} style={styles.picture} />
        </Stack>
      )}
      <Row aria-live="polite">
        <IconDisc name={icon} tone={tone} size={52} />
        <Stack grow>
          <Text role="heading" aria-level={2} variant="h3">
            {t(`driver.state.${availability}.title`)}
          </Text>
          <Text variant="small" color="textMuted">
            {t(`driver.state.${availability}.${message}`)}
          </Text>
        </Stack>
      </Row>
      {endedByOthers && (
        <Notice
          message={t(`driver.shift.endedBy.${shift.endedBy}`, { time: format.time(shift.endedAt) })}
        />
      )}
      {!shift.vehicle && <Notice tone="warning" message={t('errors.no_vehicle')} />}
      <ShiftControls shift={shift} availability={availability} />
    </Card>
  );
}
