import { ANNOUNCEMENT, AUDIENCES } from '@tyari/common/announcements.js';
import { MINUTE } from '@tyari/common/limits.js';
import { number, string } from 'yup';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { formatAge } from '../../utils/format.js';
import { optionalText } from '../../utils/rules.js';

const LENGTHS_IN_MINUTES = [0.5, 1, 2, 4, 8, 24, 3 * 24, 7 * 24].map((hours) => hours * 60);
const text = optionalText(ANNOUNCEMENT.mostCharacters);

export const ANNOUNCEMENT_FORM = {
  title: t('announcements.form.title'),
  description: t('announcements.form.description'),
  values: { audience: 'drivers', minutes: '120' },
  fields: [
    {
      name: 'audience',
      label: t('announcements.form.audience'),
      half: true,
      options: AUDIENCES.map((value) => ({ value, label: t(`announcements.audience.${value}`) })),
      rule: string(),
    },
    {
      name: 'minutes',
      label: t('announcements.form.length'),
      half: true,
      options: LENGTHS_IN_MINUTES.map((value) => ({ value, label: formatAge(0, value * MINUTE) })),
      rule: number(),
    },
    {
      name: 'en',
      label: t('announcements.form.en'),
      rule: text.when('nl', ([nl], rule) =>
        nl ? rule : rule.required(t('announcements.form.missing')),
      ),
    },
    {
      name: 'nl',
      label: t('announcements.form.nl'),
      hint: t('announcements.form.hint'),
      rule: text,
    },
  ],
  submitLabel: t('announcements.form.submit'),
  onSubmit: (values) => save(http.post('/ops/announcements', values), t('announcements.form.done')),
};

export const endAnnouncementForm = ({ id }) => ({
  title: t('announcements.end.title'),
  description: t('announcements.end.description'),
  submitLabel: t('announcements.end.action'),
  onSubmit: () => save(http.delete(`/ops/announcements/${id}`), t('announcements.end.done')),
});
