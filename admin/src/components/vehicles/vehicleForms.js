import { SEATS } from '@tyari/common/city.js';
import { OPS_MAX_LENGTH, RANGE_KM } from '@tyari/common/limits.js';
import { number } from 'yup';
import { postOnce, save, saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { requiredText } from '../../utils/rules.js';

const RANGE_INVALID = t('vehicles.field.rangeInvalid', RANGE_KM);

function parseKm(typed) {
  const text = String(typed).trim();
  return text ? Number(text.replace(/km$/i, '')) : null;
}

const FIELDS = [
  {
    name: 'model',
    label: t('vehicles.field.model'),
    rule: requiredText(OPS_MAX_LENGTH.vehicleModel, t('vehicles.field.modelMissing')),
  },
  {
    name: 'plate',
    label: t('vehicles.field.plate'),
    half: true,
    rule: requiredText(OPS_MAX_LENGTH.plate, t('vehicles.field.plateMissing')),
    refusals: ['plate_taken'],
  },
  {
    name: 'colour',
    label: t('vehicles.field.colour'),
    half: true,
    rule: requiredText(OPS_MAX_LENGTH.colour, t('vehicles.field.colourMissing')),
  },
  {
    name: 'rangeKm',
    label: t('vehicles.field.range'),
    hint: t('vehicles.field.rangeHint', RANGE_KM),
    inputMode: 'numeric',
    rule: number()
      .transform((_, typed) => parseKm(typed))
      .nullable()
      .typeError(RANGE_INVALID)
      .integer(RANGE_INVALID)
      .min(RANGE_KM.least, RANGE_INVALID)
      .max(RANGE_KM.most, RANGE_INVALID),
  },
];

export const newVehicleForm = () => ({
  title: t('vehicles.add.title'),
  description: t('vehicles.add.description', { seats: SEATS }),
  fields: FIELDS,
  submitLabel: t('vehicles.add.action'),
  onSubmit: (values, sending) =>
    save(postOnce('/ops/vehicles', values, sending), t('vehicles.add.done')),
});

export const editVehicleForm = (vehicle) => ({
  title: t('common.editNamed', { name: vehicle.plate }),
  fields: FIELDS,
  values: vehicle,
  submitLabel: t('common.save'),
  onSubmit: (_, { changes }) =>
    save(http.patch(`/ops/vehicles/${vehicle.id}`, changes), t('vehicles.edit.done')),
});

export const retireVehicleForm = ({ id, plate, driverNames }) => ({
  title: t('vehicles.retire.title', { plate }),
  description:
    driverNames.length > 0
      ? t('vehicles.retire.hasDrivers', { names: driverNames })
      : t('vehicles.retire.description'),
  submitLabel: t('vehicles.retire.confirm'),
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/vehicles/${id}/retire`), t('vehicles.retire.done')),
});

export const restoreVehicle = ({ id }) =>
  saveAtOnce(http.post(`/ops/vehicles/${id}/restore`), t('vehicles.restore.done'));
