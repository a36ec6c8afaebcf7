import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { postOnce, save, saveAtOnce } from '../../services/changes.js';
import { http, sendFile } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { requiredText, upload } from '../../utils/rules.js';

export const AREA_FIELDS = [
  {
    name: 'name',
    label: t('common.name'),
    autoFocus: true,
    rule: requiredText(OPS_MAX_LENGTH.areaName, t('areas.draft.nameMissing')),
  },
];

/** `area` is the one being edited, as it was when editing began. Without it, one is added. */
export async function saveArea(area, { name, polygon }, sending) {
  if (!polygon) throw new Error(t('areas.draft.outlineMissing'));
  if (!area)
    return save(postOnce('/ops/areas', { name, polygon }, sending), t('areas.draft.added'));

  const changes = { ...sending.changes, ...(polygon !== area.polygon && { polygon }) };
  return save(http.patch(`/ops/areas/${area.id}`, changes), t('areas.draft.saved'));
}

export const loadFileForm = (onLoaded) => ({
  title: t('areas.file.title'),
  description: t('areas.file.description'),
  fields: [
    {
      name: 'file',
      label: t('areas.file.label'),
      type: 'file',
      accept: '.geojson,.json',
      hint: t('areas.file.hint'),
      rule: upload(t('areas.file.missing')),
    },
  ],
  submitLabel: t('areas.file.load'),
  onSubmit: async ({ file }) => onLoaded(await sendFile('/ops/areas/read-file', file)),
});

export const switchOn = ({ id, name }) =>
  saveAtOnce(http.patch(`/ops/areas/${id}`, { active: true }), t('areas.switchOn.done', { name }));

export const switchOffForm = ({ id, name }, isTheLastOn) => ({
  title: t('areas.switchOff.title', { name }),
  description: isTheLastOn ? t('areas.switchOff.lastOne') : t('areas.switchOff.description'),
  submitLabel: t('areas.switchOff.action'),
  isDanger: true,
  onSubmit: () =>
    save(http.patch(`/ops/areas/${id}`, { active: false }), t('areas.switchOff.done', { name })),
});

export const deleteAreaForm = ({ id, name }) => ({
  title: t('areas.delete.title', { name }),
  description: t('areas.delete.description'),
  submitLabel: t('areas.delete.action'),
  isDanger: true,
  onSubmit: () => save(http.delete(`/ops/areas/${id}`), t('areas.delete.done')),
});
