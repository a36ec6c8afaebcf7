import { useMutation } from '@tanstack/react-query';
import { formatPhone } from '@tyari/common/phone.js';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

async function call(phone) {
  const url = `tel:${phone}`;
  try {
    await Linking.openURL(url);
  } catch (error) {
    // An iPhone also rejects when the user cancels its call sheet.
    if (!(await Linking.canOpenURL(url))) throw error;
  }
}

/** On a device that cannot call, `problem` gives the number to dial elsewhere. */
export function useDialler() {
  const { t } = useTranslation();
  const { mutate, isError, variables } = useMutation({ mutationFn: call });
  return {
    dial: mutate,
    problem: isError ? t('app.cannotDial', { phone: formatPhone(variables) }) : null,
  };
}
