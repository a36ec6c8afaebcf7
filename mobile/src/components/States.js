import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useErrorText } from '../hooks/useErrorText.js';
import { useOnline } from '../hooks/useOnline.js';
import { makeStyles, useTheme } from '../styles/theme/index.js';
import { Button } from './Button.js';
import { IconDisc } from './Icon.js';
import { Stack } from './Layout.js';
import { InlineError } from './Notice.js';
import { Text } from './Text.js';

export function Spinner({ size = 'small' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator size={size} color={colors.primary} aria-label={t('app.loading')} />;
}

export function LoadingState({ message }) {
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.centre}>
      <Spinner size="large" />
      {message && (
        <Text color="textMuted" centred>
          {message}
        </Text>
      )}
    </Stack>
  );
}

/** Says why there is nothing to show. Children are the buttons that lead on. */
export function EmptyState({ icon, tone, title, message, children }) {
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.centre}>
      <IconDisc name={icon} tone={tone} size={64} />
      <Stack gap="sm" style={styles.wide}>
        <Text role="heading" variant="h3" centred>
          {title}
        </Text>
        {message && (
          <Text color="textMuted" centred>
            {message}
          </Text>
        )}
      </Stack>
      {children && (
        <Stack gap="sm" style={styles.wide}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

/** Stands in for a query that has no data yet: offline, failed or loading. */
export function QueryState({ query }) {
  const { t } = useTranslation();
  const problem = useErrorText(query.error);
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('app.noConnection')}
        message={t('app.loadsWhenOnline')}
      />
    );
  }
  if (!query.isError || query.isFetching) return <LoadingState />;
  return (
    <EmptyState icon="error-outline" tone="danger" title={t('app.couldNotLoad')} message={problem}>
      <Button label={t('app.tryAgain')} variant="secondary" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

/** Goes above stored data whose refresh failed. Offline, the banner says why it may be old. */
export function RefreshError({ query }) {
  const online = useOnline();
  return <InlineError error={online && query.isRefetchError && query.error} />;
}

const useStyles = makeStyles(({ spacing }) => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  wide: { width: '100%', maxWidth: 320 },
}));
