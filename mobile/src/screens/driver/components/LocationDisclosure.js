import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';
import { IconDisc } from '../../../components/Icon.js';
import { Row, Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';

const FACT_ICONS = { dispatch: 'support-agent', rider: 'hail', locked: 'screen-lock-portrait' };

export function LocationDisclosure({ onContinue, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('driver.disclosure.title')}
      message={t('driver.disclosure.message')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={t('driver.disclosure.continue')} onPress={onContinue} />
          {/* Google wants a way to decline here. Apple wants that left to its own prompt. */}
          {Platform.OS !== 'ios' && (
            <Button label={t('driver.disclosure.notNow')} variant="text" onPress={onDismiss} />
          )}
        </>
      }
    >
      {Object.entries(FACT_ICONS).map(([fact, icon]) => (
        <Row key={fact}>
          <IconDisc name={icon} />
          <Stack grow>
            <Text variant="small">{t(`driver.disclosure.${fact}`)}</Text>
          </Stack>
        </Row>
      ))}
    </Dialog>
  );
}
