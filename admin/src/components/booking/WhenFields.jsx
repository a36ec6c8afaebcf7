import { t } from '../../services/i18n.js';
import { Control } from '../common/Control.jsx';
import { dayOptions } from '../reservations/reservationForms.js';

/** With no day, the ride is for now. */
export function WhenFields({ draft: { values, set }, missing }) {
  return (
    <div className="flex flex-wrap gap-3 *:flex-1 *:basis-44">
      <Control
        name="day"
        label={t('reservations.when')}
        options={[{ value: '', label: t('reservations.now') }, ...dayOptions()]}
        value={values.day}
        onChange={({ target }) => set({ day: target.value })}
      />
      {values.day && (
        <Control
          name="pickupAt"
          type="time"
          label={t('reservations.time')}
          error={missing === 'pickupAt' && t('form.time.invalid')}
          value={values.time}
          onChange={({ target }) => set({ time: target.value })}
        />
      )}
    </div>
  );
}
