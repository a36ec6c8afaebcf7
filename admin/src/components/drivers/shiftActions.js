import { string } from 'yup';
import { save, saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';

export const pauseLabel = ({ pausedByOps }) =>
  pausedByOps ? t('shiftActions.resume.action') : t('shiftActions.pause.action');

export const togglePause = ({ userId, fullName: name, pausedByOps }) =>
  saveAtOnce(
    http.put(`/ops/drivers/${userId}/pause`, { paused: !pausedByOps }),
    pausedByOps ? t('shiftActions.resume.done', { name }) : t('shiftActions.pause.done', { name }),
  );

export const changeCarForm = ({ userId, fullName, vehicleId }, cars = []) => ({
  title: t('shiftActions.changeCar.title', { name: fullName }),
  description: t('shiftActions.changeCar.description'),
  fields: [
    {
      name: 'vehicleId',
      label: t('common.car'),
      options: [
        { value: '', label: t('shiftActions.changeCar.choose') },
        ...cars.filter(({ value }) => value !== vehicleId),
      ],
      rule: string().required(t('shiftActions.changeCar.choose')),
      refusals: ['vehicle_unavailable', 'shift_running'],
    },
  ],
  submitLabel: t('shiftActions.changeCar.action'),
  onSubmit: (values) =>
    save(http.put(`/ops/drivers/${userId}/car`, values), t('shiftActions.changeCar.done')),
});
