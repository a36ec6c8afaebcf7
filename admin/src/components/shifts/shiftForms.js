import { localDay, momentAt } from '@tyari/common/cityTime.js';
import { string } from 'yup';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { formatTime } from '../../utils/format.js';
import { typedDay, typedTime } from '../../utils/rules.js';

// A moment is typed as a day and a time. The time has the server's name for it, and so its refusals.
const dayOf = (name) => `${name}Day`;

const momentFields = (name) => [
  {
    name: dayOf(name),
    label: t(`shifts.field.${dayOf(name)}`),
    type: 'date',
    half: true,
    rule: typedDay().required(t('form.date.invalid')),
  },
  {
    name,
    label: t(`shifts.field.${name}`),
    type: 'time',
    half: true,
    rule: typedTime().required(t('form.time.invalid')),
  },
];

const BREAK_FIELD = {
  name: 'breakMinutes',
  label: t('shifts.field.breakMinutes'),
  inputMode: 'numeric',
  half: true,
  rule: string().trim().matches(/^\d+$/, t('shifts.field.breakInvalid')),
};

export function correctShiftForm(shift) {
  const moments = ['startedAt', 'endedAt'].filter((name) => shift[name]);
  const values = { breakMinutes: String(Math.round(shift.breakSeconds / 60)) };
  for (const name of moments) {
    values[dayOf(name)] = localDay(shift[name]);
    values[name] = formatTime(shift[name]);
  }

  function onSubmit(typed, { changes }) {
    const body = { breakMinutes: changes.breakMinutes };
    for (const name of moments) {
      if (changes[name] || changes[dayOf(name)])
        body[name] = momentAt(typed[dayOf(name)], typed[name]);
    }
    return save(http.patch(`/ops/shifts/${shift.id}`, body), t('shifts.correct.done'));
  }

  return {
    title: t('shifts.correct.title', { name: shift.driverName }),
    description: t('shifts.correct.description'),
    fields: [...moments.flatMap(momentFields), ...(shift.endedAt ? [BREAK_FIELD] : [])],
    values,
    submitLabel: t('common.save'),
    onSubmit,
  };
}
