import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.js';

export function MenuButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        floating
        icon="person"
        label={t('account.title')}
        onPress={() => navigation.navigate('Account')}
      />
      <IconButton
        floating
        icon="history"
        label={t('rider.history.title')}
        onPress={() => navigation.navigate('History')}
      />
    </>
  );
}
