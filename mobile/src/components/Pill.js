import { useTranslation } from 'react-i18next';
import { makeStyles, useTheme } from '../styles/theme/index.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const STATUS_TONES = {
  arrived: 'success',
  completed: 'success',
  awaiting_payment: 'warning',
  no_driver: 'warning',
  cancelled: 'danger',
};

export const statusTone = (status) => STATUS_TONES[status] ?? 'primary';

export function Pill({ label, icon, tone = 'primary', style }) {
  const styles = useStyles();
  const { text, tint } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="caption" shrinks style={{ color: text }}>
        {label}
      </Text>
    </Row>
  );
}

export function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill label={t(`ride.status.${status}`)} tone={statusTone(status)} />;
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
}));
