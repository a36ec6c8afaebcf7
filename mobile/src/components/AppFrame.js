import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../hooks/useOnline.js';
import { makeStyles } from '../styles/theme/index.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { TapGuard } from './TapGuard.js';
import { Text } from './Text.js';

/** Holds every screen: under the offline banner, and clear of the keyboard. */
export function AppFrame({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      {!online && (
        <Stack role="alert" aria-live="polite" style={[styles.banner, { paddingTop: insets.top }]}>
          <Row gap="sm" style={styles.bannerContent}>
            <Icon name="cloud-off" tone="warning" size={18} />
            <Text variant="smallStrong" color="warningText" shrinks>
              {t('app.offline')}
            </Text>
          </Row>
        </Stack>
      )}
      <TapGuard>
        {/* Measured again, since the banner covers the status bar and the keyboard the home bar. */}
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </TapGuard>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  banner: { backgroundColor: colors.warningTint },
  bannerContent: { justifyContent: 'center', padding: spacing.sm },
}));
