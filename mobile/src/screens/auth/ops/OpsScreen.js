import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Text } from '../../../components/Text.js';
import { useServices } from '../../../hooks/useServices.js';
import { AuthCard } from '../components/AuthCard.js';

export function OpsScreen() {
  const { t } = useTranslation();
  const { account, serverUrl } = useServices();
  const adminUrl = `${serverUrl}/admin/`;
  return (
    <AuthCard title={t('auth.ops.title')} message={t('auth.ops.message')}>
      <Text variant="smallStrong" centred selectable>
        {adminUrl}
      </Text>
      <Button
        label={t('auth.ops.open')}
        icon="open-in-new"
        onPress={() => Linking.openURL(adminUrl)}
      />
      <Button label={t('account.signOut.action')} variant="text" onPress={account.signOut} />
    </AuthCard>
  );
}
