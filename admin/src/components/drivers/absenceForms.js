import { localDay } from '@tyari/common/cityTime.js';
import { latestWorkPeriod } from '@tyari/common/shiftHours.js';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { serverNow } from '../../services/serverClock.js';
import { typedDay } from '../../utils/rules.js';

const pathOf = (driver) => `/ops/drivers/${driver.userId}/absences`;

/** Today or, while hours that began last night still run, yesterday. */
function workingDayOf({ hours }) {
  const now = new Date(serverNow());
  const period = hours && latestWorkPeriod(hours, now);
  return localDay(period?.endsAt > now ? period.startsAt : now);
}

/** The absences that are not over yet. */
export const comingAbsences = (driver) =>
  driver.absences.filter(({ to }) => to >= workingDayOf(driver));

const FIELDS = [
  {
    name: 'from',
    label: t('absences.from'),
    type: 'date',
    half: true,
    rule: typedDay().required(t('form.date.invalid')),
  },
  {
    name: 'to',
    label: t('absences.to'),
    type: 'date',
    half: true,
    hint: t('absences.toHint'),
    rule: typedDay(),
  },
];

export const addAbsenceForm = (driver) => ({
  title: t('absences.add.title', { name: driver.fullName }),
  description: t('absences.add.description'),
  fields: FIELDS,
  values: { from: workingDayOf(driver) },
  submitLabel: t('absences.add.action'),
  onSubmit: (days) => save(http.post(pathOf(driver), days), t('absences.add.done')),
});

export function removeAbsenceForm(driver) {
  const [coming] = comingAbsences(driver);
  // Someone who is back early was still absent until now.
  const rest = coming && { ...coming, from: [coming.from, workingDayOf(driver)].sort().at(-1) };

  return {
    title: t('absences.remove.title', { name: driver.fullName }),
    description: t('absences.remove.description'),
    fields: FIELDS,
    values: rest ?? driver.absences.at(-1),
    submitLabel: t('absences.remove.action'),
    onSubmit: (params) => save(http.delete(pathOf(driver), { params }), t('absences.remove.done')),
  };
}
