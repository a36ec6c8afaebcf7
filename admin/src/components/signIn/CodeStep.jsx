import { SECOND, SIGN_IN_CODE } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { string } from 'yup';
import { useNow } from '../../hooks/useNow.js';
import { toastFailure } from '../../services/changes.js';
import { signIn } from '../../services/session.js';
import { Button } from '../common/Button.jsx';
import { Form } from '../common/Form.jsx';

const CODE_FIELD = {
  name: 'code',
  label: 'Code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
  rule: string()
    .transform((typed) => typed.replace(/\D/g, ''))
    .length(SIGN_IN_CODE.digits, `Enter the ${SIGN_IN_CODE.digits} digits from the SMS.`),
  refusals: ['wrong_code'],
};

export function CodeStep({ sent, onResend, onBack }) {
  const secondsToResend = Math.ceil((new Date(sent.resendAt) - useNow()) / SECOND);

  return (
    <>
      <Form
        fullWidth
        fields={[{ ...CODE_FIELD, hint: `Sent by SMS to ${formatPhone(sent.phone)}.` }]}
        submitLabel="Sign in"
        onSubmit={({ code }) => signIn(sent.phone, code)}
      />
      <div className="mt-3 flex flex-wrap justify-between">
        <Button small variant="quiet" onClick={onBack}>
          Change number
        </Button>
        <Button
          small
          variant="quiet"
          disabled={secondsToResend > 0}
          onClick={() => onResend().catch(toastFailure)}
        >
          {secondsToResend > 0 ? `Resend in ${secondsToResend} s` : 'Resend code'}
        </Button>
      </div>
    </>
  );
}
