import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import { useErrorText } from '../hooks/useErrorText.js';
import { makeStyles, useTheme } from '../styles/theme/index.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

const ICONS = {
  danger: 'error-outline',
  warning: 'warning-amber',
  success: 'check-circle-outline',
};

/** A tinted box with a stripe. Children go under the text. */
export function Notice({ tone = 'primary', icon, title, message, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent, text, tint } = useTheme().tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      style={[styles.box, { backgroundColor: tint, borderLeftColor: accent }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'info-outline'} tone={tone} size={20} />
      <Stack grow>
        {title && (
          <Text variant="smallStrong" style={{ color: text }}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="small" style={{ color: text }}>
            {message}
          </Text>
        )}
        {children}
      </Stack>
      {onClose && (
        <IconButton icon="close" label={t('app.close')} style={styles.close} onPress={onClose} />
      )}
    </Row>
  );
}

/** Shows a failed call, or a sentence, beside what caused it. Nothing without an `error`. */
export function InlineError({ error }) {
  const message = useErrorText(error);

  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Notice tone="danger" message={message} /> : null;
}

const useStyles = makeStyles(({ radius, size, spacing }) => ({
  box: {
    alignItems: 'flex-start',
    padding: spacing.md,
    borderRadius: radius.control,
    borderLeftWidth: size.stripe,
  },
  close: { margin: -spacing.md, marginLeft: -spacing.sm },
}));
