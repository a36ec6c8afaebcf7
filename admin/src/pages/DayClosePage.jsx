import { Download } from 'lucide-react';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { DayRange } from '../components/dayClose/DayRange.jsx';
import { EntryTable } from '../components/dayClose/EntryTable.jsx';
import { TakingsFigures } from '../components/dayClose/TakingsFigures.jsx';
import { TakingsTable } from '../components/dayClose/TakingsTable.jsx';
import { useDayCloseData } from '../hooks/useDayCloseData.js';

export default function DayClosePage() {
  const { days, setDays, takings, entries, entryFilters } = useDayCloseData();
  const totals = takings.query.data?.totals;

  return (
    <Page
      title="Day close"
      subtitle="Card takings from midnight to midnight in Paramaribo, to hold against the terminals."
      actions={
        totals && (
          <Button
            as="a"
            href={`/ops/day-close.csv?${new URLSearchParams(days)}`}
            download
            variant="primary"
            icon={Download}
          >
            Download CSV
          </Button>
        )
      }
    >
      <DayRange days={days} onChange={setDays} />
      {totals ? (
        <>
          <TakingsFigures totals={totals} />
          <Card flush title="By driver and car">
            <TakingsTable list={takings} />
          </Card>
          <Card flush title="Entries" subtitle="Oldest first, as on a terminal's roll.">
            <Filters filters={entryFilters} className="pt-0" />
            <EntryTable list={entries} filters={entryFilters} />
          </Card>
        </>
      ) : (
        <Loaded query={takings.query} />
      )}
    </Page>
  );
}
