import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../Button.js';
import { ListRow } from '../ListRow.js';

/** The notice is a page of the backend's, opened in the browser in the app's language. */
function usePrivacyNotice() {
  const { t, i18n } = useTranslation();
  const { serverUrl, crashReporter } = useServices();
  const url = `${serverUrl}/privacy?lang=${i18n.language}`;
  return {
    name: t('account.privacy'),
    open: () => Linking.openURL(url).catch(crashReporter.report),
  };
}

export function PrivacyButton() {
  const { name, open } = usePrivacyNotice();
  return <Button role="link" label={name} variant="text" size="small" onPress={open} />;
}

export function PrivacyRow() {
  const { name, open } = usePrivacyNotice();
  return <ListRow role="link" icon="privacy-tip" title={name} chevron onPress={open} />;
}
