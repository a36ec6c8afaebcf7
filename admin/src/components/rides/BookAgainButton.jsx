import { useMutation } from '@tanstack/react-query';
import { RotateCw } from 'lucide-react';
import { saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';

export function BookAgainButton({ rideId, ...button }) {
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      saveAtOnce(http.post(`/ops/rides/${rideId}/book-again`), t('sendCar.bookAgain.done')),
    networkMode: 'always',
  });

  return (
    <Button icon={RotateCw} busy={isPending} onClick={() => mutate()} {...button}>
      {t('sendCar.bookAgain.action')}
    </Button>
  );
}
