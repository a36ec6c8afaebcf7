import { formatPhone } from '@tyari/common/phone.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.js';
import { InlineError, Notice } from '../Notice.js';
import { Spinner } from '../States.js';
import { useCodeForm } from './useCodeForm.js';
import { CodeInput } from './CodeInput.js';
import { ResendButton } from './ResendButton.js';

export const describeSms = ({ phone, sms }, t) =>
  t(`auth.code.message.${sms}`, { phone: formatPhone(phone).replaceAll(' ', '\u00a0') });

/** Calls `submitCode` on the last digit. Resend calls `requestCode`, and its reply goes to `onResent`. */
export function CodeForm({ resendAt, ...calls }) {
  const { t } = useTranslation();
  const { code, type, verify, resend } = useCodeForm(calls);

  return (
    <>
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
    </>
  );
}
