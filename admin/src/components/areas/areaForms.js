import { OPS_MAX_LENGTH } from '@tyari/common/limits.js';
import { save, saveAtOnce } from '../../services/changes.js';
import { http, sendFile } from '../../services/http.js';
import { requiredText, upload } from '../../utils/rules.js';

export const AREA_FIELDS = [
  {
    name: 'name',
    label: 'Name',
    autoFocus: true,
    rule: requiredText(OPS_MAX_LENGTH.areaName, 'Give the area a name.'),
  },
];

export async function saveArea({ id, name, polygon }) {
  if (!polygon) throw new Error('Draw the outline on the map first, and end on its first corner.');
  if (id) await save(http.patch(`/ops/areas/${id}`, { name, polygon }), 'Area saved.');
  else
    await save(
      http.post('/ops/areas', { name, polygon }),
      'Area added. Riders can book in it now.',
    );
}

export const loadFileForm = (onLoaded) => ({
  title: 'Load GeoJSON',
  description: 'You see the outline on the map before anything is saved.',
  fields: [
    {
      name: 'file',
      label: 'File',
      type: 'file',
      accept: '.geojson,.json',
      hint: 'As geojson.io or QGIS saves it. All its polygons become one area.',
      rule: upload('Choose a file.'),
    },
  ],
  submitLabel: 'Load',
  onSubmit: async ({ file }) => onLoaded(await sendFile('/ops/areas/read-file', file)),
});

export const switchOn = ({ id, name }) =>
  saveAtOnce(http.patch(`/ops/areas/${id}`, { active: true }), `${name} is switched on.`);

export const switchOffForm = ({ id, name }, isTheLastOn) => ({
  title: `Switch off ${name}?`,
  description: `${
    isTheLastOn
      ? 'No other area is on, so no one at all can book a ride.'
      : 'Riders can no longer book to or from it.'
  } Rides under way go on.`,
  submitLabel: 'Switch off',
  isDanger: true,
  onSubmit: () =>
    save(http.patch(`/ops/areas/${id}`, { active: false }), `${name} is switched off.`),
});

export const deleteAreaForm = ({ id, name }) => ({
  title: `Delete ${name}?`,
  description: 'Its outline is lost for good.',
  submitLabel: 'Delete area',
  isDanger: true,
  onSubmit: () => save(http.delete(`/ops/areas/${id}`), 'Area deleted.'),
});
