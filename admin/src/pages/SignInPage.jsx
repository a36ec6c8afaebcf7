import { SECOND } from '@tyari/common/limits.js';
import { useState } from 'react';
import { Card } from '../components/common/Card.jsx';
import { Form } from '../components/common/Form.jsx';
import { Logo } from '../components/layout/Logo.jsx';
import { CodeStep } from '../components/signIn/CodeStep.jsx';
import { toastFailure } from '../services/changes.js';
import { serverNow } from '../services/serverClock.js';
import { requestCode } from '../services/session.js';
import { MOBILE_NUMBER_FIELD } from '../utils/rules.js';

const CODE_MAY_STILL_COME = ['resend_too_soon', 'sms_failed'];

const PHONE_FIELD = {
  ...MOBILE_NUMBER_FIELD,
  hint: 'We send a code by SMS. Start with + for a number outside Suriname.',
  autoComplete: 'tel',
  autoFocus: true,
};

export default function SignInPage() {
  const [sent, setSent] = useState(null);

  async function sendCode({ phone }) {
    try {
      setSent(await requestCode(phone));
    } catch (error) {
      if (!CODE_MAY_STILL_COME.includes(error.code)) throw error;
      toastFailure(error);
      setSent({ phone, resendAt: serverNow() + (error.details.retryAfterSeconds ?? 0) * SECOND });
    }
  }

  return (
    <main className="flex min-h-dvh flex-col items-center justify-center p-4">
      <title>Sign in · Tyari Operations</title>
      <Logo className="size-20" />
      <h1 className="mt-4 text-[28px] font-bold">Tyari Operations</h1>
      <p className="mb-6 text-text-muted">Sign in to run the fleet.</p>
      <Card className="w-full max-w-sm p-2">
        {sent ? (
          <CodeStep sent={sent} onResend={() => sendCode(sent)} onBack={() => setSent(null)} />
        ) : (
          <Form fullWidth fields={[PHONE_FIELD]} submitLabel="Send code" onSubmit={sendCode} />
        )}
      </Card>
    </main>
  );
}
