import { SECOND } from '@tyari/common/limits.js';
import { useState } from 'react';
import { Card } from '../components/common/Card.jsx';
import { Form } from '../components/common/Form.jsx';
import { LanguageSwitch } from '../components/layout/LanguageSwitch.jsx';
import { Logo } from '../components/layout/Logo.jsx';
import { CodeStep } from '../components/signIn/CodeStep.jsx';
import { t } from '../services/i18n.js';
import { serverNow } from '../services/serverClock.js';
import { requestCode } from '../services/session.js';
import { MOBILE_NUMBER_FIELD } from '../utils/rules.js';

const CODE_MAY_STILL_COME = ['resend_too_soon', 'sms_failed'];

const PHONE_FIELD = {
  ...MOBILE_NUMBER_FIELD,
  hint: t('signIn.phoneHint'),
  autoComplete: 'tel',
  autoFocus: true,
};

export default function SignInPage() {
  const [request, setRequest] = useState(null);

  async function sendCode({ phone }) {
    try {
      setRequest(await requestCode(phone));
    } catch (error) {
      if (!CODE_MAY_STILL_COME.includes(error.code)) throw error;
      setRequest({
        phone,
        notSent: error.code,
        resendAt: serverNow() + (error.details.retryAfterSeconds ?? 0) * SECOND,
      });
    }
  }

  return (
    <main className="flex min-h-dvh flex-col items-center justify-center p-4">
      <title>{`${t('signIn.title')} · ${t('common.product')}`}</title>
      <Logo className="size-20" />
      <h1 className="mt-4 text-[28px] font-bold">{t('common.product')}</h1>
      <p className="mb-6 text-text-muted">{t('signIn.subtitle')}</p>
      <Card className="w-full max-w-sm p-2">
        {request ? (
          <CodeStep
            request={request}
            onResend={() => sendCode(request)}
            onBack={() => setRequest(null)}
          />
        ) : (
          <Form
            fullWidth
            fields={[PHONE_FIELD]}
            submitLabel={t('signIn.send')}
            onSubmit={sendCode}
          />
        )}
      </Card>
      <LanguageSwitch className="mt-4" />
    </main>
  );
}
