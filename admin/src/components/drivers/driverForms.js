import { postOnce, save, saveAtOnce } from '../../services/changes.js';
import { http, sendFile } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { riderNumberQuestion, upload } from '../../utils/rules.js';
import { driverFields, toFormValues, toRequestBody } from './driverFields.js';

const pathOf = (driver) => `/ops/drivers/${driver.userId}`;

export const newDriverForm = (cars) => ({
  title: t('drivers.add.title'),
  description: t('drivers.add.description'),
  fields: driverFields(cars),
  values: toFormValues(),
  questions: riderNumberQuestion(t('drivers.add.convertRider')),
  submitLabel: t('drivers.add.action'),
  onSubmit: (values, sending) =>
    save(postOnce('/ops/drivers', toRequestBody(values), sending), t('drivers.add.done')),
});

export const editDriverForm = (driver, cars) => ({
  title: t('common.editNamed', { name: driver.fullName }),
  description: t('drivers.edit.description'),
  fields: driverFields(cars, driver.vehicle),
  values: toFormValues(driver),
  questions: {
    phone_is_rider: {
      field: 'phone',
      consequence: t('drivers.edit.deletesRider', { name: driver.fullName }),
      accept: t('drivers.edit.deleteRider'),
      decline: t('form.mobile.useAnother'),
      adds: { convertRider: true },
    },
  },
  submitLabel: t('common.save'),
  onSubmit: (values, { changes }) =>
    save(http.patch(pathOf(driver), toRequestBody(changes, values)), t('drivers.edit.done')),
});

export const driverPhotoForm = (driver) => ({
  title: t('drivers.photo.title', { name: driver.fullName }),
  description: t('drivers.photo.description'),
  fields: [
    {
      name: 'photo',
      label: t('drivers.photo.label'),
      type: 'file',
      accept: 'image/jpeg,image/png,image/webp',
      hint: t('drivers.photo.hint'),
      rule: upload(t('drivers.photo.missing')),
      refusals: ['not_a_photo'],
    },
  ],
  submitLabel: t('drivers.photo.save'),
  onSubmit: ({ photo }) =>
    save(sendFile(`${pathOf(driver)}/photo`, photo), t('drivers.photo.done')),
});

export const removePhotoForm = (driver) => ({
  title: t('drivers.removePhoto.title', { name: driver.fullName }),
  description: t('drivers.removePhoto.description'),
  submitLabel: t('drivers.removePhoto.action'),
  isDanger: true,
  onSubmit: () => save(http.delete(`${pathOf(driver)}/photo`), t('drivers.removePhoto.done')),
});

export const endShiftForm = (driver) => ({
  title: t('drivers.endShift.title', { name: driver.fullName }),
  description: t('drivers.endShift.description'),
  submitLabel: t('drivers.endShift.action'),
  isDanger: true,
  onSubmit: () => save(http.post(`${pathOf(driver)}/end-shift`), t('drivers.endShift.done')),
});

export const deactivateDriverForm = (driver) => ({
  title: t('common.deactivateNamed', { name: driver.fullName }),
  description: t('drivers.deactivate.description'),
  submitLabel: t('common.deactivate'),
  isDanger: true,
  questions: {
    driver_on_ride: {
      consequence: t('drivers.deactivate.onRide'),
      accept: t('drivers.deactivate.anyway'),
      decline: t('drivers.deactivate.wait'),
      adds: { despiteRide: true },
    },
  },
  onSubmit: (values) =>
    save(http.post(`${pathOf(driver)}/deactivate`, values), t('drivers.deactivate.done')),
});

export const reactivateDriver = (driver) =>
  saveAtOnce(http.post(`${pathOf(driver)}/reactivate`), t('drivers.reactivated'));
