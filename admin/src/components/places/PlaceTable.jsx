import { Eye, EyeOff, MapPinned, Pencil, Trash2, Undo2 } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { TwoLines } from '../common/cells.jsx';
import { Pill } from '../common/Pill.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { Table } from '../common/Table.jsx';
import { editPlaceForm, removePlaceForm, setHidden } from './placeForms.js';

const nameCell = ({ name, replaces }) => (
  <TwoLines
    second={replaces && replaces.label !== name && t('places.mapName', { label: replaces.label })}
  >
    <span className="font-semibold">{name}</span>
  </TwoLines>
);

function statusCell({ hidden, replaces }) {
  if (hidden) return <Pill>{t('places.status.hidden')}</Pill>;
  if (replaces) return <Pill tone="primary">{t('places.status.changed')}</Pill>;
  return <Pill tone="success">{t('places.status.added')}</Pill>;
}

function PlaceMenu({ place }) {
  const openForm = useFormModal();
  const removal = removePlaceForm(place);

  return (
    <RowMenu
      name={place.name}
      items={[
        { label: t('common.edit'), icon: Pencil, onClick: () => openForm(editPlaceForm(place)) },
        place.hidden
          ? { label: t('places.show'), icon: Eye, onClick: () => setHidden(place, false) }
          : { label: t('places.hide'), icon: EyeOff, onClick: () => setHidden(place, true) },
        {
          label: removal.submitLabel,
          icon: place.replaces ? Undo2 : Trash2,
          isDanger: true,
          onClick: () => openForm(removal),
        },
      ]}
    />
  );
}

const COLUMNS = [
  { header: t('common.name'), isLong: true, cell: nameCell },
  {
    header: t('places.field.otherNames'),
    cell: ({ otherNames }) =>
      otherNames.length > 0 ? <TwoLines>{otherNames.join(', ')}</TwoLines> : null,
  },
  { header: t('common.status'), cell: statusCell },
  { header: t('table.actions'), isActions: true, cell: (place) => <PlaceMenu place={place} /> },
];

const BLANK = { icon: MapPinned, title: t('places.empty.title'), hint: t('places.empty.hint') };

export function PlaceTable(props) {
  const openForm = useFormModal();

  return (
    <Table
      label={t('places.title')}
      columns={COLUMNS}
      blank={BLANK}
      onOpen={(place) => openForm(editPlaceForm(place))}
      {...props}
    />
  );
}
