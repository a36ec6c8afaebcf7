import { useMutation } from '@tanstack/react-query';
import { formatPhone } from '@tyari/common/phone.js';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

/** On a device that cannot call, `problem` gives the number to dial elsewhere. */
export function useDialler() {
  const { t } = useTranslation();
  const { mutate, isError, variables } = useMutation({
    mutationFn: (phone) => Linking.openURL(`tel:${phone}`),
  });
  return {
    dial: mutate,
    problem: isError ? t('app.cannotDial', { phone: formatPhone(variables) }) : null,
  };
}
