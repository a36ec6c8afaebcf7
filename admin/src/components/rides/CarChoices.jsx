import { wholeMinutes } from '@tyari/common/format.js';
import { placeLine } from '@tyari/common/places.js';
import { KEPT_FRESH, useServerData } from '../../hooks/useServerData.js';
import { t } from '../../services/i18n.js';
import { Notice } from '../common/Notice.jsx';
import { Plate } from '../common/Plate.jsx';
import { Spinner } from '../common/Spinner.jsx';

const Option = ({ children, ...input }) => (
  <label className="flex min-h-11 cursor-pointer items-center gap-3 rounded-lg border border-outline px-3 py-2 hover:bg-background has-checked:border-primary has-checked:bg-primary-tint">
    <input type="radio" className="size-4 shrink-0 accent-primary" {...input} />
    {children}
  </label>
);

/** A form's input for the free cars that can do a ride, the quickest first. */
export function CarChoices({ rideId, error, className, autoFocus, ...input }) {
  const query = useServerData(`/ops/rides/${rideId}/cars`, {}, { ...KEPT_FRESH, gcTime: 0 });
  const { pickup, cars } = query.data ?? {};
  const problem = error ?? query.error?.message;

  return (
    <fieldset className={`${className} flex min-w-0 flex-col gap-2 text-sm`}>
      <legend className="mb-2 font-medium wrap-anywhere">
        {pickup ? t('sendCar.driveTo', { place: placeLine(pickup) }) : t('common.car')}
      </legend>
      <Option value="" autoFocus={autoFocus} data-autofocus {...input}>
        <span className="font-medium">{t('sendCar.letDispatchChoose')}</span>
      </Option>
      {query.isPending && <Spinner />}
      {cars?.map(({ driverId, driverName, plate, pickupSeconds }) => (
        <Option key={driverId} value={driverId} {...input}>
          <span className="min-w-0 flex-1 font-medium wrap-anywhere">{driverName}</span>
          <Plate plate={plate} />
          <span className="w-12 text-right whitespace-nowrap tabular-nums">
            {`${wholeMinutes(pickupSeconds)} min`}
          </span>
        </Option>
      ))}
      {cars?.length === 0 && <Notice tone="warning">{t('sendCar.noneFree')}</Notice>}
      {problem && (
        <p role="alert" className="text-danger-text">
          {problem}
        </p>
      )}
    </fieldset>
  );
}
