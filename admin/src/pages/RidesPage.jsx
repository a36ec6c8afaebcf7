import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Notice } from '../components/common/Notice.jsx';
import { Page } from '../components/common/Page.jsx';
import { RideTable } from '../components/rides/RideTable.jsx';
import { useRidesData } from '../hooks/useRidesData.js';
import { formatDay } from '../utils/days.js';

export default function RidesPage() {
  const { filters, list } = useRidesData();
  const searchedDays = list.query.data?.searchedDays;

  return (
    <Page title="Rides" subtitle="Newest first. Open a ride for its route, timeline and payment.">
      <Card flush>
        <Filters filters={filters} />
        {searchedDays && (
          <Notice tone="primary" className="mx-4 mb-4">
            Searched from {formatDay(searchedDays.from)} to {formatDay(searchedDays.to)}. Choose
            dates to look elsewhere. A whole phone number, receipt number or plate is found on any
            date.
          </Notice>
        )}
        <RideTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}
