import { TouchableRipple } from 'react-native-paper';
import { Icon } from '../../../../components/Icon.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { useStyles } from '../AssignedRideScreen.styles.js';

const MARKS = {
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked' },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
};

/** One line of a list of choices. `role` is `radio` or `checkbox`. */
export function Choice({ role, label, detail, checked, disabled, onPress }) {
  const styles = useStyles();
  return (
    <TouchableRipple role={role} aria-checked={checked} disabled={disabled} onPress={onPress}>
      <Row style={styles.choice}>
        <Icon
          name={disabled ? 'lock-clock' : MARKS[role][checked ? 'on' : 'off']}
          color={checked ? 'primary' : 'textMuted'}
        />
        <Stack grow>
          <Text color={disabled ? 'textMuted' : 'text'}>{label}</Text>
          {detail && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </Stack>
      </Row>
    </TouchableRipple>
  );
}
