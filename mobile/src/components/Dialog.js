import { useIsMutating, useMutation } from '@tanstack/react-query';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles } from '../styles/theme/index.js';
import { FormScroll } from './FormScroll.js';
import { Stack } from './Layout.js';
import { FingerShield } from './TapGuard.js';
import { Text } from './Text.js';

const DIALOG_ACTION = { mutationKey: ['dialogAction'] };

/** A dialog's own call. It can't be taken back, so the dialog stays until it is answered. */
export const useDialogAction = (action, onDone) =>
  useMutation({
    ...DIALOG_ACTION,
    mutationFn: async (choice) => action(choice),
    onSuccess: () => onDone?.(),
  });

/**
 * Shows for as long as it is rendered. Android's back button calls `onDismiss`. iOS can't open one
 * dialog while another is closing, so a next page goes in the same Dialog.
 */
export function Dialog({ title, message, actions, onDismiss, children }) {
  const styles = useStyles();
  const waiting = useIsMutating(DIALOG_ACTION) > 0;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => waiting || onDismiss()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.clearOfEdges}>
            <FormScroll contentContainerStyle={styles.centre}>
              <Stack gap="lg" style={styles.dialog}>
                <Stack gap="sm">
                  <Text role="heading" variant="h3">
                    {title}
                  </Text>
                  {message && <Text color="textMuted">{message}</Text>}
                </Stack>
                {children}
                {actions && <Stack gap="sm">{actions}</Stack>}
              </Stack>
            </FormScroll>
          </SafeAreaView>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
      <FingerShield />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  clearOfEdges: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
