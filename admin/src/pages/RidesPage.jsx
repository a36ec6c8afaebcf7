import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Page } from '../components/common/Page.jsx';
import { RidersWithNumber } from '../components/riders/RidersWithNumber.jsx';
import { RideTable } from '../components/rides/RideTable.jsx';
import { useRidesData } from '../hooks/useRidesData.js';
import { t } from '../services/i18n.js';

export default function RidesPage() {
  const { filters, list } = useRidesData();

  return (
    <Page title={t('rides.title')} subtitle={t('rides.subtitle')}>
      <Card flush>
        <Filters filters={filters} />
        <RidersWithNumber search={filters.values.q} />
        <RideTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}
