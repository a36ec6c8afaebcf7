import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useTheme } from '../../../../styles/theme/index.js';
import { useLocationConsent } from '../../hooks/useLocationConsent.js';
import { usePermissions } from '../../hooks/usePermissions.js';
import { useStyles } from '../ShiftScreen.styles.js';
import { BatteryDialog } from './BatteryDialog.js';
import { EndShiftDialog } from './EndShiftDialog.js';

const LOOKS = {
  off: { fill: 'primary', ink: 'onPrimary', track: 'onPrimary', knob: 'primary' },
  on: { fill: 'successTint', ink: 'successText', track: 'successText', knob: 'surface' },
  disabled: { fill: 'surfaceMuted', ink: 'textMuted', track: 'outline', knob: 'surface' },
};

/** The whole bar is the switch. The system's own is too small for a phone at arm's length. */
export function ShiftToggle({ shift }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const online = useOnline();
  const { driver } = useServices();
  const { locationRefused } = usePermissions();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const consent = useLocationConsent({ onGranted: () => setDialog('start') });

  const { onShift, vehicle } = shift;
  const disabled = !onShift && (!online || !vehicle || locationRefused);
  const look = disabled ? LOOKS.disabled : LOOKS[onShift ? 'on' : 'off'];
  const paint = (part) => ({ backgroundColor: colors[look[part]] });

  return (
    <>
      <Touchable
        role="switch"
        aria-checked={onShift}
        borderless
        disabled={disabled}
        style={[styles.toggle, !onShift && styles.mainToggle, paint('fill')]}
        onPress={onShift ? () => setDialog('end') : consent.ask}
      >
        <Row>
          <Stack grow>
            <Text variant={onShift ? 'bodyStrong' : 'h3'} color={look.ink}>
              {t(onShift ? 'driver.shift.on' : 'driver.shift.start')}
            </Text>
            {onShift && (
              <Text variant="small" color={look.ink}>
                {t('driver.shift.onHint')}
              </Text>
            )}
          </Stack>
          <View style={[styles.track, onShift && styles.trackOn, paint('track')]}>
            <View style={[styles.knob, paint('knob')]} />
          </View>
        </Row>
      </Touchable>
      {consent.disclosure}
      {dialog === 'start' && (
        <BatteryDialog skippable action={driver.shift.start} onClose={close} />
      )}
      {dialog === 'end' && <EndShiftDialog shift={shift} onClose={close} />}
    </>
  );
}
