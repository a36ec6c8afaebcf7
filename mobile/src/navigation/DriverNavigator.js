import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

export function DriverNavigator() {
  const { t } = useTranslation();
  return <Text role="heading">{t('driver.tabs.shift')}</Text>;
}
