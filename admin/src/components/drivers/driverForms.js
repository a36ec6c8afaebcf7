import { save, saveAtOnce } from '../../services/changes.js';
import { http, sendFile } from '../../services/http.js';
import { riderNumberChoice, upload } from '../../utils/rules.js';
import { driverFields, toFormValues, toRequestBody } from './driverFields.js';

const pathOf = (driver) => `/ops/drivers/${driver.userId}`;

export const newDriverForm = (cars) => ({
  title: 'Add a driver',
  description: 'A name and a mobile number will do. A shift also needs a car.',
  fields: driverFields(cars),
  values: toFormValues(),
  choices: riderNumberChoice('a driver account'),
  submitLabel: 'Add driver',
  onSubmit: (values) =>
    save(http.post('/ops/drivers', toRequestBody(values)), 'Driver added. They can sign in now.'),
});

export const editDriverForm = (driver, cars) => ({
  title: `Edit ${driver.fullName}`,
  description: 'A new mobile number signs the driver out.',
  fields: driverFields(cars, driver.vehicle),
  values: toFormValues(driver),
  choices: {
    phone_is_rider: {
      field: 'phone',
      consequence: `That also happens when a driver tries a new number in the app. Giving it to ${driver.fullName} deletes the rider's account.`,
      accept: "Delete the rider's account",
      decline: 'Use another number',
      adds: { convertRider: true },
    },
  },
  submitLabel: 'Save',
  onSubmit: (values) => save(http.patch(pathOf(driver), toRequestBody(values)), 'Driver saved.'),
});

export const driverPhotoForm = (driver) => ({
  title: `Photo of ${driver.fullName}`,
  description: 'Riders see it before pickup.',
  fields: [
    {
      name: 'photo',
      label: 'Photo',
      type: 'file',
      accept: 'image/jpeg,image/png,image/webp',
      hint: 'A JPEG, PNG or WebP with the face in the middle. It is cropped to a square.',
      rule: upload('Choose a photo.'),
      refusals: ['not_a_photo'],
    },
  ],
  submitLabel: 'Save photo',
  onSubmit: ({ photo }) => save(sendFile(`${pathOf(driver)}/photo`, photo), 'Photo saved.'),
});

export const removePhotoForm = (driver) => ({
  title: `Remove the photo of ${driver.fullName}?`,
  description: 'Riders will see only the name, the car and the plate.',
  submitLabel: 'Remove photo',
  isDanger: true,
  onSubmit: () => save(http.delete(`${pathOf(driver)}/photo`), 'Photo removed.'),
});

export const endShiftForm = (driver) => ({
  title: `End the shift of ${driver.fullName}?`,
  description: 'They get no more rides, and the car is free for the next driver.',
  submitLabel: 'End shift',
  isDanger: true,
  onSubmit: () => save(http.post(`${pathOf(driver)}/end-shift`), 'Shift ended.'),
});

export const deactivateDriverForm = (driver) => ({
  title: `Deactivate ${driver.fullName}?`,
  description: 'Their shift ends and they are signed out at once. You can reactivate them later.',
  submitLabel: 'Deactivate',
  isDanger: true,
  choices: {
    driver_on_ride: {
      consequence: 'If you go on, it is cancelled, or given to another driver if not yet accepted.',
      accept: 'Deactivate anyway',
      decline: 'Wait for the ride to end',
      adds: { despiteRide: true },
    },
  },
  onSubmit: (values) =>
    save(http.post(`${pathOf(driver)}/deactivate`, values), 'Driver deactivated.'),
});

export const reactivateDriver = (driver) =>
  saveAtOnce(http.post(`${pathOf(driver)}/reactivate`), 'Driver reactivated.');

export const releaseRecordForm = ({ userId, fullName }) => ({
  title: `Release the record of ${fullName}?`,
  description:
    'Their name, numbers and photo are erased now, also from past rides and the change log. This cannot be undone, so finish payroll and the day close first.',
  submitLabel: 'Release and erase',
  isDanger: true,
  onSubmit: () => save(http.post(`/ops/deletions/${userId}/release`), 'Record erased.'),
});
