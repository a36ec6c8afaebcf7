import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { makeStyles } from '../../../styles/theme/index.js';

/** A notice with the button that fixes the problem. */
export function ActionNotice({ actionLabel, onAction, ...notice }) {
  const styles = useStyles();
  return (
    <Notice {...notice}>
      <Button
        label={actionLabel}
        variant="text"
        size="small"
        style={styles.action}
        onPress={() => onAction()}
      />
    </Notice>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  action: { alignSelf: 'flex-start', marginTop: spacing.sm, backgroundColor: colors.surface },
}));
