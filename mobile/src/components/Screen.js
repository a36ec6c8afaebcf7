import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../hooks/useOnline.js';
import { makeStyles } from '../styles/theme/index.js';
import { FormScroll } from './FormScroll.js';
import { IconButton } from './IconButton.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

/**
 * A screen under the blue header. `footer` stays in view at the bottom. A screen that brings its
 * own list sets `scroll={false}`; one above a tab bar sets `inTabs`, as the bar clears the edge.
 */
export function Screen({
  title,
  subtitle,
  onBack,
  backIcon = 'arrow-back',
  headerRight,
  footer,
  scroll = true,
  inTabs,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const online = useOnline();
  const clearOfEdge = { paddingBottom: inTabs ? 0 : insets.bottom };
  return (
    <View style={styles.screen}>
      {focused && online && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row gap="xs" style={styles.headerRow}>
          {onBack && (
            <IconButton
              icon={backIcon}
              label={t(backIcon === 'close' ? 'app.close' : 'app.back')}
              color="onHeader"
              onPress={() => onBack()}
              style={styles.back}
            />
          )}
          <Stack grow>
            <Text role="heading" variant="h3" color="onHeader" numberOfLines={2}>
              {title}
            </Text>
            {subtitle && (
              <Text variant="small" color="onHeader">
                {subtitle}
              </Text>
            )}
          </Stack>
          {headerRight}
        </Row>
      </View>
      {scroll ? (
        <FormScroll tabIndex={0} contentContainerStyle={[styles.scroller, !footer && clearOfEdge]}>
          <View style={styles.content}>{children}</View>
        </FormScroll>
      ) : (
        <View style={[styles.fixed, !footer && clearOfEdge]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, clearOfEdge]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, column, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.header },
  headerRow: {
    ...column,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  back: { marginLeft: -spacing.sm },
  scroller: { flexGrow: 1 },
  content: { ...column, flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  fixed: { ...column, flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: {
    ...column,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
}));
