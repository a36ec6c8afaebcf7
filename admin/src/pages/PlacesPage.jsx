import { Plus } from 'lucide-react';
import { PlaceField } from '../components/booking/PlaceField.jsx';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Page } from '../components/common/Page.jsx';
import { formForResult, newPlaceForm } from '../components/places/placeForms.js';
import { PlaceTable } from '../components/places/PlaceTable.jsx';
import { useFormModal } from '../context/FormModalContext.jsx';
import { useFilteredList } from '../hooks/useFilteredList.js';
import { toastFailure, toastWarning } from '../services/changes.js';
import { t } from '../services/i18n.js';
import { searchFilter } from '../utils/filterFields.js';

const FILTERS = [searchFilter(t('common.name'))];

export default function PlacesPage() {
  const { filters, list } = useFilteredList('/ops/places', 'places', FILTERS);
  const openForm = useFormModal();

  function edit(result) {
    if (['street', 'address'].includes(result.kind)) toastWarning(t('errors.not_a_map_place'));
    else formForResult(result).then(openForm, toastFailure);
  }

  return (
    <Page
      title={t('places.title')}
      subtitle={t('places.subtitle')}
      actions={
        <Button variant="primary" icon={Plus} onClick={() => openForm(newPlaceForm())}>
          {t('places.add')}
        </Button>
      }
    >
      <PlaceField
        label={t('places.find')}
        placeholder={t('places.findHint')}
        place={null}
        onChange={(result) => result && edit(result)}
      />
      <Card flush title={t('places.list')}>
        <Filters filters={filters} className="pt-0" />
        <PlaceTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}
