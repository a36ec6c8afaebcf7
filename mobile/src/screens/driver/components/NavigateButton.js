import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices.js';
import { LinkButton } from './LinkButton.js';

export function NavigateButton({ to, ...look }) {
  const { t } = useTranslation();
  const { mutate, isError } = useMutation({ mutationFn: useServices().location.openDirections });
  return (
    <LinkButton
      label={t('driver.ride.navigate')}
      icon="navigation"
      open={() => mutate(to)}
      problem={isError && t('driver.ride.noNavigationApp')}
      {...look}
    />
  );
}
