import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { useRebook } from '../hooks/useRebook.js';

export function RebookButton({ ride, note, ...props }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('rider.history.rebook')}
      icon="replay"
      variant="secondary"
      {...useRebook(ride, note)}
      {...props}
    />
  );
}
