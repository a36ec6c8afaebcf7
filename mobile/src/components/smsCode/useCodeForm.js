import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_CODE } from '@tyari/common/limits.js';
import { useState } from 'react';

const { digits } = SIGN_IN_CODE;
const WHOLE_CODE = new RegExp(`\\d{${digits}}(?!\\d)`);
const CODE_IS_SPENT = ['wrong_code', 'code_expired', 'too_many_attempts'];

/** People paste the whole SMS, or a code with a space in it, or after digits that they typed. */
export const readCode = (text) =>
  text.match(WHOLE_CODE)?.[0] ?? text.replace(/\D/g, '').slice(0, digits);

export function useCodeForm({ submitCode, requestCode, onResent }) {
  const [code, setCode] = useState('');

  const verify = useMutation({
    mutationFn: (whole) => submitCode(whole),
    onError: (error) => CODE_IS_SPENT.includes(error.code) && setCode(''),
  });
  const resend = useMutation({
    mutationFn: requestCode,
    onMutate() {
      verify.reset();
      setCode('');
    },
    onSuccess: (sent) => onResent(sent),
  });

  function type(text) {
    if (verify.isPending) return;
    const typed = readCode(text);
    setCode(typed);
    resend.reset();
    if (typed.length === digits) verify.mutate(typed);
    else verify.reset();
  }

  return { code, type, verify, resend };
}
