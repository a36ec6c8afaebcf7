import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { useServices } from '../../../hooks/useServices.js';
import { AuthCard } from '../components/AuthCard.js';
import { CodeForm, describeSms } from '../../../components/smsCode/CodeForm.js';

export function CodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const { phone, resendAt } = route.params;

  const signIn = (code) =>
    account.signIn(phone, code).catch((error) => {
      if (error.code !== 'name_needed') throw error;
      navigation.replace('NameCheck', { phone, code });
    });

  return (
    <AuthCard
      title={t('auth.code.title')}
      message={describeSms(route.params, t)}
      below={
        <Button
          label={t('auth.code.changeNumber')}
          icon="arrow-back"
          variant="text"
          size="small"
          onPress={navigation.goBack}
        />
      }
    >
      <CodeForm
        resendAt={resendAt}
        submitCode={signIn}
        requestCode={() => account.requestCode(phone)}
        onResent={navigation.setParams}
      />
    </AuthCard>
  );
}
