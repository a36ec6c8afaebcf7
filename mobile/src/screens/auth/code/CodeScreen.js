import { formatPhone } from '@tyari/common/phone.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { InlineError, Notice } from '../../../components/Notice.js';
import { Spinner } from '../../../components/States.js';
import { AuthCard } from '../components/AuthCard.js';
import { CodeInput } from './components/CodeInput.js';
import { ResendButton } from './components/ResendButton.js';
import { useCodeForm } from './hooks/useCodeForm.js';

export function CodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { phone, resendAt, sms } = route.params;
  const { code, type, verify, resend } = useCodeForm(phone, navigation.setParams);

  return (
    <AuthCard
      title={t('auth.code.title')}
      message={t(`auth.code.message.${sms}`, {
        phone: formatPhone(phone).replaceAll(' ', '\u00a0'),
      })}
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
      <CodeInput code={code} refused={verify.isError} onChangeText={type} />
      {verify.isPending && <Spinner />}
      <InlineError error={verify.error ?? resend.error} />
      {verify.isError && code !== '' && (
        <Button label={t('app.tryAgain')} onPress={() => verify.mutate(code)} />
      )}
      {resend.data?.sms === 'sent' && <Notice tone="success" message={t('auth.code.resent')} />}
      <ResendButton
        resendAt={resendAt}
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </AuthCard>
  );
}
