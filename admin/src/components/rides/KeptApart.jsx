import { useFormModal } from '../../context/FormModalContext.jsx';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { formatDate } from '../../utils/format.js';

const keptApartForm = ({ rideId, driverId, name }, keptApart) => {
  const words = keptApart ? 'set' : 'lift';
  return {
    title: t(`keptApart.${words}.title`, { name }),
    description: t(`keptApart.${words}.description`),
    submitLabel: t(`keptApart.${words}.action`),
    onSubmit: () =>
      save(
        http.put(`/ops/rides/${rideId}/kept-apart`, { keptApart, driverId }),
        t(`keptApart.${words}.done`),
      ),
  };
};

/** Whether a ride's driver may get its rider again, and the way to change that. */
export function KeptApart({ pairs, ...driver }) {
  const openForm = useFormModal();
  const pair = pairs.find(({ driverId }) => driverId === driver.driverId);
  const form = keptApartForm(driver, !pair);

  return (
    <>
      {pair && (
        <p className="font-medium text-danger-text">
          {t(`keptApart.because.${pair.reason}`, { day: formatDate(pair.since) })}
        </p>
      )}
      <button type="button" className="link -my-2 h-11" onClick={() => openForm(form)}>
        {form.submitLabel}
      </button>
    </>
  );
}
