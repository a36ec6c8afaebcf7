import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useClock } from '../../../hooks/useClock.js';
import { useServices } from '../../../hooks/useServices.js';
import { selectHasOpenRide } from '../../../store/driverJobs.js';
import { selectAlarmSentAt, selectAlarmWaiting } from '../../../store/driverSlice.js';
import { useShift } from '../hooks/useShift.js';

const HOLD_SECONDS = 2;
const SENT_SHOWN_MS = 5 * MINUTE;
const ICONS = { ready: 'shield', waiting: 'gpp-maybe', sent: 'gpp-good' };

/** Someone may be watching the screen, so nothing but the mark on the shield ever changes. */
export function SilentAlarmButton(look) {
  const { t } = useTranslation();
  const { raiseAlarm } = useServices().driver.outbox;
  const onShift = useShift().data?.onShift;
  const onRide = useSelector(selectHasOpenRide);
  const waiting = useSelector(selectAlarmWaiting);
  const sentAt = useSelector(selectAlarmSentAt);
  const settled = useClock((now) => (now - sentAt < SENT_SHOWN_MS ? 'sent' : 'ready'));
  if (!onShift && !onRide) return null;

  function raise() {
    raiseAlarm();
    impactAsync(ImpactFeedbackStyle.Heavy);
  }

  const state = waiting ? 'waiting' : settled;
  return (
    <IconButton
      icon={ICONS[state]}
      label={t(`alarm.driver.${state}`, { seconds: HOLD_SECONDS })}
      delayLongPress={HOLD_SECONDS * SECOND}
      onLongPress={raise}
      accessibilityActions={[{ name: 'longpress' }]}
      onAccessibilityAction={raise}
      {...look}
    />
  );
}

export function SilentAlarmHint() {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon name={ICONS.ready} color="textMuted" size={20} />
      <Text variant="small" color="textMuted" shrinks>
        {t('alarm.driver.hint', { seconds: HOLD_SECONDS })}
      </Text>
    </Row>
  );
}
