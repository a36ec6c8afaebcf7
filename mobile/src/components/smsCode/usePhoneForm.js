import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toE164 } from '../../services/phoneNumbers.js';

// After these, a code may still be on its way, or have come earlier.
const CODE_MAY_EXIST = ['sms_failed', 'timeout', 'too_many_codes'];

export function usePhoneForm(country, requestCode, onSent) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const request = useMutation({ mutationFn: requestCode, onSuccess: (sent) => onSent(sent) });

  const phone = toE164(typed, country);
  const problem = t(typed.trim() ? 'errors.invalid_phone' : 'auth.phone.missing');

  return {
    typed,
    sending: request.isPending,
    error: tried && !phone ? problem : request.error,
    enterCodeAnyway:
      CODE_MAY_EXIST.includes(request.error?.code) &&
      (() => onSent({ phone: request.variables, sms: 'unknown' })),

    type(text) {
      setTyped(text);
      setTried(false);
      if (request.isError) request.reset();
    },

    submit() {
      setTried(true);
      if (phone && !request.isPending) request.mutate(phone);
    },
  };
}
