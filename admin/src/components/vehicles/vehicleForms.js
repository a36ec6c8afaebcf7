import { SEATS } from '@tyari/common/city.js';
import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { save, saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { requiredText } from '../../utils/rules.js';

const FIELDS = [
  {
    name: 'model',
    label: 'Make and model',
    rule: requiredText(OPS_MAX_LENGTH.vehicleModel, 'Enter the make and model.'),
  },
  {
    name: 'plate',
    label: 'Plate',
    half: true,
    rule: requiredText(OPS_MAX_LENGTH.plate, 'Enter the plate.'),
    refusals: ['plate_taken'],
  },
  {
    name: 'colour',
    label: 'Colour',
    half: true,
    rule: requiredText(OPS_MAX_LENGTH.colour, 'Enter the colour.'),
  },
];

export const newVehicleForm = () => ({
  title: 'Add a vehicle',
  description: `Riders look for the car by these. Every car is electric and seats ${SEATS} passengers.`,
  fields: FIELDS,
  submitLabel: 'Add vehicle',
  onSubmit: (values) => save(http.post('/ops/vehicles', values), 'Vehicle added.'),
});

export const editVehicleForm = (vehicle) => ({
  title: `Edit ${vehicle.plate}`,
  fields: FIELDS,
  values: vehicle,
  submitLabel: 'Save',
  onSubmit: (values) => save(http.patch(`/ops/vehicles/${vehicle.id}`, values), 'Vehicle saved.'),
});

export const retireVehicleForm = ({ id, plate, driverNames }) => ({
  title: `Retire ${plate}?`,
  description:
    driverNames.length > 0
      ? `${new Intl.ListFormat('en-GB').format(driverNames)} will need another car to start a shift. Past rides keep this one.`
      : 'It can no longer be given to a driver. Past rides keep it.',
  submitLabel: 'Retire vehicle',
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/vehicles/${id}/retire`), 'Vehicle retired.'),
});

export const restoreVehicle = ({ id }) =>
  saveAtOnce(http.post(`/ops/vehicles/${id}/restore`), 'Vehicle back in service.');
