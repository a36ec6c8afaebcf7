import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Notice } from '../components/common/Notice.jsx';
import { Page } from '../components/common/Page.jsx';
import { RideTable } from '../components/rides/RideTable.jsx';
import { useRidesData } from '../hooks/useRidesData.js';
import { t } from '../services/i18n.js';
import { formatDay } from '../utils/format.js';

export default function RidesPage() {
  const { filters, list } = useRidesData();
  const searchedDays = list.query.data?.searchedDays;

  return (
    <Page title={t('rides.title')} subtitle={t('rides.subtitle')}>
      <Card flush>
        <Filters filters={filters} />
        {searchedDays && (
          <Notice tone="primary" className="mx-4 mb-4">
            {t('rides.searchedDays', {
              from: formatDay(searchedDays.from),
              to: formatDay(searchedDays.to),
            })}
          </Notice>
        )}
        <RideTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}
