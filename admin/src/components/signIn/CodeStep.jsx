import { SECOND } from '@tyari/common/limits.js';
import { formatPhone } from '@tyari/common/phone.js';
import { useNow } from '../../hooks/useNow.js';
import { toastFailure } from '../../services/changes.js';
import { t } from '../../services/i18n.js';
import { signIn } from '../../services/session.js';
import { CODE_FIELD } from '../../utils/rules.js';
import { Button } from '../common/Button.jsx';
import { Form } from '../common/Form.jsx';
import { Notice } from '../common/Notice.jsx';

/** `request` is `{ phone, resendAt }`, with the refusal's code as `notSent` if no SMS went out. */
export function CodeStep({ request, onResend, onBack }) {
  const { resendAt, notSent } = request;
  const phone = formatPhone(request.phone);
  const secondsToResend = Math.ceil((new Date(resendAt) - useNow()) / SECOND);

  return (
    <>
      {notSent && (
        <Notice tone="warning" className="mb-4">
          {t(`signIn.notSent.${notSent}`, { phone })}
        </Notice>
      )}
      <Form
        fullWidth
        fields={[{ ...CODE_FIELD, hint: !notSent && t('signIn.sent', { phone }) }]}
        submitLabel={t('signIn.title')}
        onSubmit={({ code }, sending) => signIn(request.phone, code, sending)}
      />
      <div className="mt-3 flex flex-wrap justify-between">
        <Button small variant="quiet" onClick={onBack}>
          {t('signIn.changeNumber')}
        </Button>
        <Button
          small
          variant="quiet"
          disabled={secondsToResend > 0}
          onClick={() => onResend().catch(toastFailure)}
        >
          {secondsToResend > 0
            ? t('signIn.resendIn', { seconds: secondsToResend })
            : t('signIn.resend')}
        </Button>
      </div>
    </>
  );
}
