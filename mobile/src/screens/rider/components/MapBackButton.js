import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.js';

export function MapBackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton floating icon="arrow-back" label={t('app.back')} onPress={navigation.goBack} />
  );
}
