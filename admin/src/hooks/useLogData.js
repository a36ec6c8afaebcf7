import { t } from '../services/i18n.js';
import { optionsOf } from '../utils/filterFields.js';
import { useChoices } from './useChoices.js';
import { useFilteredList } from './useFilteredList.js';

const SUBJECT_OPTIONS = optionsOf({
  ride: t('rides.title'),
  feedback: t('feedback.title'),
  alarm: t('alarms.name'),
  announcement: t('announcements.name'),
  rider: t('common.rider'),
  driver: t('drivers.title'),
  vehicle: t('vehicles.title'),
  area: t('areas.title'),
  place: t('places.title'),
  settings: t('settings.title'),
  account: t('accounts.title'),
});

export const useLogData = () =>
  useFilteredList('/ops/log', 'entries', [
    { name: 'actorId', label: t('log.who'), any: t('log.anyone'), options: useChoices('accounts') },
    { name: 'subjectType', label: t('log.what'), any: t('log.anything'), options: SUBJECT_OPTIONS },
  ]);
