import { coordinatesIn, formatCoordinates } from '@tyari/common/coordinates.js';
import { PLACE_EDIT } from '@tyari/common/places.js';
import { string } from 'yup';
import { postOnce, save, saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { optionsOf } from '../../utils/filterFields.js';
import { blankAsNull, requiredText } from '../../utils/rules.js';
import { SpotField } from './SpotField.jsx';

const { longestName, mostOtherNames, categories } = PLACE_EDIT;

const namesIn = (typed) =>
  typed
    .split(/[,;]/)
    .map((name) => name.trim())
    .filter(Boolean);

const areFewAndShort = (names) =>
  names.length <= mostOtherNames && names.every(({ length }) => length <= longestName);

const fieldsFor = (place) => [
  {
    name: 'name',
    label: t('common.name'),
    rule: requiredText(longestName, t('places.field.nameMissing')),
  },
  {
    name: 'otherNames',
    label: t('places.field.otherNames'),
    hint: t('places.field.otherNamesHint'),
    rule: string().test('names', t('places.field.otherNamesInvalid', PLACE_EDIT), (typed) =>
      areFewAndShort(namesIn(typed)),
    ),
  },
  {
    name: 'category',
    label: t('places.field.category'),
    half: true,
    options: [
      { value: '', label: place?.replaces ? t('places.asOnMap') : t('places.otherKind') },
      ...categories.map((value) => ({ value, label: t(`places.category.${value}`) })),
    ],
    rule: blankAsNull(string()),
  },
  {
    name: 'status',
    label: t('places.field.status'),
    half: true,
    options: optionsOf({ shown: t('places.status.shown'), hidden: t('places.status.hidden') }),
    rule: string(),
  },
  {
    name: 'spot',
    label: t('places.field.spot'),
    hint: t('places.field.spotHint'),
    as: SpotField,
    start: place,
    rule: string().test(
      'spot',
      t('places.field.spotHint'),
      (typed) => coordinatesIn(typed).length > 0,
    ),
    refusals: ['no_route'],
  },
];

const bodyOf = ({ otherNames, status, spot = '', ...fields }) => ({
  ...fields,
  ...coordinatesIn(spot)[0],
  ...(otherNames !== undefined && { otherNames: namesIn(otherNames) }),
  ...(status && { hidden: status === 'hidden' }),
});

export const newPlaceForm = () => ({
  title: t('places.add'),
  fields: fieldsFor(),
  values: { status: 'shown' },
  submitLabel: t('places.add'),
  onSubmit: (values, sending) =>
    save(postOnce('/ops/places', bodyOf(values), sending), t('places.saved')),
});

/** A `place` with no `id` is one of the map's own, at its first change. */
export const editPlaceForm = (place) => ({
  title: t('common.editNamed', { name: place.name }),
  fields: fieldsFor(place),
  values: {
    ...place,
    otherNames: place.otherNames?.join(', '),
    status: place.hidden ? 'hidden' : 'shown',
    spot: formatCoordinates(place),
  },
  submitLabel: t('common.save'),
  onSubmit(_, sending) {
    const changes = bodyOf(sending.changes);
    const request = place.id
      ? http.patch(`/ops/places/${place.id}`, changes)
      : postOnce('/ops/places', { ...changes, replaces: place.replaces }, sending);
    return save(request, t('places.saved'));
  },
});

export async function formForResult({ editId, label, lat, lng }) {
  if (editId) return editPlaceForm((await http.get(`/ops/places/${editId}`)).place);
  return editPlaceForm({ name: label, lat, lng, replaces: { label, lat, lng } });
}

export const setHidden = ({ id }, hidden) =>
  saveAtOnce(http.patch(`/ops/places/${id}`, { hidden }), t('places.saved'));

export const removePlaceForm = ({ id, name, replaces }) => ({
  title: replaces ? t('places.undo.title', { name }) : t('places.delete.title', { name }),
  description: replaces
    ? t('places.undo.description', { label: replaces.label })
    : t('places.delete.description'),
  submitLabel: replaces ? t('places.undo.action') : t('common.delete'),
  isDanger: true,
  onSubmit: () => save(http.delete(`/ops/places/${id}`), t('places.saved')),
});
