import { Plus } from 'lucide-react';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Page } from '../components/common/Page.jsx';
import { Permitted } from '../components/common/Permitted.jsx';
import { newVehicleForm } from '../components/vehicles/vehicleForms.js';
import { VehicleTable } from '../components/vehicles/VehicleTable.jsx';
import { useFormModal } from '../context/FormModalContext.jsx';
import { useVehiclesData } from '../hooks/useVehiclesData.js';
import { t } from '../services/i18n.js';

export default function VehiclesPage() {
  const { filters, list } = useVehiclesData();
  const openForm = useFormModal();

  return (
    <Page
      title={t('vehicles.title')}
      subtitle={t('vehicles.subtitle')}
      actions={
        <Permitted to="manage">
          <Button variant="primary" icon={Plus} onClick={() => openForm(newVehicleForm())}>
            {t('vehicles.add.action')}
          </Button>
        </Permitted>
      }
    >
      <Card flush>
        <Filters filters={filters} />
        <VehicleTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}
