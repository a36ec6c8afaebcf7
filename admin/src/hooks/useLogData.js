import { optionsOf } from '../utils/filterFields.js';
import { useChoices } from './useChoices.js';
import { useFilteredList } from './useFilteredList.js';

const SUBJECT_OPTIONS = optionsOf({
  ride: 'Rides',
  feedback: 'Feedback',
  driver: 'Drivers',
  vehicle: 'Vehicles',
  area: 'Service areas',
  settings: 'Settings',
  account: 'Ops accounts',
});

export const useLogData = () =>
  useFilteredList('/ops/log', 'entries', [
    { name: 'actorId', label: 'Who', any: 'Anyone', options: useChoices('accounts') },
    { name: 'subjectType', label: 'What', any: 'Anything', options: SUBJECT_OPTIONS },
  ]);
