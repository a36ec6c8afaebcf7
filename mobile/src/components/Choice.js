import { makeStyles } from '../styles/theme/index.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MARKS = {
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked' },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
};

/** One line of a list of choices. `role` is `radio` or `checkbox`. */
export function Choice({ role, label, detail, checked, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={checked} disabled={disabled} onPress={onPress}>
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
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, spacing }) => ({
  choice: { minHeight: size.touch, paddingVertical: spacing.xs },
}));
