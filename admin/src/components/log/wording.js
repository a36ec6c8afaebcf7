import { formatCoordinates } from '@tyari/common/coordinates.js';
import { formatPhone } from '@tyari/common/phone.js';
import { t } from '../../services/i18n.js';
import {
  formatColour,
  formatDateTime,
  formatDay,
  formatDayAndTime,
  formatDays,
  formatNumber,
  formatWeekdays,
} from '../../utils/format.js';

/** Each logged field, under the label that its form gives it, with how its values read. */
const FIELDS = {
  fullName: { name: t('drivers.field.fullName') },
  phone: { name: t('form.mobile.label'), format: formatPhone },
  workPhone: { name: t('drivers.field.workPhone'), format: formatPhone },
  car: { name: t('common.car') },
  vettedOn: { name: t('drivers.field.vettedOn'), format: formatDay },
  trainedOn: { name: t('drivers.field.trainedOn'), format: formatDay },
  hours: {
    name: t('drivers.hours'),
    format: ({ start, end, days }) => `${start}–${end}, ${formatWeekdays(days)}`,
  },
  absence: { name: t('absences.days'), format: formatDays },
  shift: { name: t('shifts.shift'), format: formatDateTime },
  startedAt: { name: t('shifts.field.startedAt'), format: formatDateTime },
  endedAt: { name: t('shifts.field.endedAt'), format: formatDateTime },
  breakMinutes: { name: t('shifts.field.breakMinutes') },
  model: { name: t('vehicles.field.model') },
  plate: { name: t('vehicles.field.plate') },
  colour: { name: t('vehicles.field.colour'), format: formatColour },
  rangeKm: { name: t('vehicles.field.range') },
  outOfService: {
    name: t('common.status'),
    format: (isOut) => (isOut ? t('log.value.outOfService') : t('log.value.inService')),
  },
  name: { name: t('common.name') },
  active: {
    name: t('log.field.active'),
    format: (isOn) => (isOn ? t('log.value.on') : t('log.value.off')),
  },
  outline: { name: t('log.field.outline'), format: () => t('log.value.reshaped') },
  otherNames: {
    name: t('places.field.otherNames'),
    format: (names) => names.join(', ') || t('log.value.none'),
  },
  category: { name: t('places.field.category'), format: (kind) => t(`places.category.${kind}`) },
  spot: { name: t('places.field.spot'), format: formatCoordinates },
  hidden: {
    name: t('places.field.status'),
    format: (isHidden) => (isHidden ? t('places.status.hidden') : t('places.status.shown')),
  },
  dispatchPhone: { name: t('settings.dispatch.title'), format: formatPhone },
  companyName: { name: t('settings.company.name') },
  companyAddress: { name: t('settings.company.address') },
  companyTaxNumber: { name: t('settings.company.taxNumber') },
  access: { name: t('access.label'), format: (level) => t(`access.level.${level}`) },
  note: { name: t('notes.label') },
  pickupAt: { name: t('reservations.when'), format: formatDayAndTime },
  etaScale: { name: t('settings.scale.title'), format: formatNumber },
};

export const fieldName = (field) => FIELDS[field]?.name ?? field;

export const valueText = (field, value) =>
  value === null ? t('log.value.none') : (FIELDS[field]?.format ?? String)(value);
