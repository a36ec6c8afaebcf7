import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../hooks/useServices.js';
import { LinkButton } from '../../components/LinkButton.js';

export function NavigateButton({ to, style }) {
  const { t } = useTranslation();
  const { location } = useServices();
  return (
    <LinkButton
      label={t('driver.ride.navigate')}
      icon="navigation"
      open={() => location.openDirections(to)}
      failure={t('driver.ride.noNavigationApp')}
      style={style}
    />
  );
}
