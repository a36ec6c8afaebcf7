import { makeStyles } from '../styles/theme/index.js';
import { Icon, IconDisc } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A row of a list or a menu. `right` is part of the row; `action` is a button of its own. */
export function ListRow({ icon, tone, title, detail, chevron, right, action, onPress, ...props }) {
  const styles = useStyles();
  const content = (
    <Row style={[styles.content, action && styles.beforeAction]}>
      {icon && <IconDisc name={icon} tone={tone} />}
      <Stack grow>
        <Text
          variant="bodyStrong"
          color={tone === 'danger' ? 'dangerText' : 'text'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="textMuted" numberOfLines={3}>
            {detail}
          </Text>
        )}
      </Stack>
      {right}
      {chevron && <Icon name="chevron-right" />}
    </Row>
  );
  return (
    <Row gap="none" style={action && styles.beforeAction}>
      <Stack grow>
        {onPress ? (
          <Touchable onPress={onPress} {...props}>
            {content}
          </Touchable>
        ) : (
          content
        )}
      </Stack>
      {action}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  beforeAction: { paddingRight: spacing.xs },
}));
