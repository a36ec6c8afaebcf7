import { Plus } from 'lucide-react';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Page } from '../components/common/Page.jsx';
import { Permitted } from '../components/common/Permitted.jsx';
import { newDriverForm } from '../components/drivers/driverForms.js';
import { RosterTable } from '../components/drivers/RosterTable.jsx';
import { useFormModal } from '../context/FormModalContext.jsx';
import { useRosterData } from '../hooks/useRosterData.js';
import { t } from '../services/i18n.js';

export default function DriversPage() {
  const { filters, list, cars } = useRosterData();
  const openForm = useFormModal();

  return (
    <Page
      title={t('drivers.title')}
      subtitle={t('drivers.subtitle')}
      actions={
        <Permitted to="manage">
          <Button
            variant="primary"
            icon={Plus}
            disabled={!cars}
            onClick={() => openForm(newDriverForm(cars))}
          >
            {t('drivers.add.action')}
          </Button>
        </Permitted>
      }
    >
      <Card flush>
        <Filters filters={filters} />
        <RosterTable list={list} filters={filters} cars={cars} />
      </Card>
    </Page>
  );
}
