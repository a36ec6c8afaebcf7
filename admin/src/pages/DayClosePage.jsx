import { Download } from 'lucide-react';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { WorkbookButton } from '../components/common/WorkbookButton.jsx';
import { DayRange } from '../components/common/DayRange.jsx';
import { EntryTable } from '../components/dayClose/EntryTable.jsx';
import { TakingsFigures } from '../components/dayClose/TakingsFigures.jsx';
import { TakingsTable } from '../components/dayClose/TakingsTable.jsx';
import { useDayCloseData } from '../hooks/useDayCloseData.js';
import { t } from '../services/i18n.js';

export default function DayClosePage() {
  const { days, setDays, takings, entries, entryFilters } = useDayCloseData();
  const totals = takings.query.data?.totals;

  return (
    <Page
      title={t('dayClose.title')}
      subtitle={t('dayClose.subtitle')}
      actions={
        totals && (
          <>
            <Button
              as="a"
              href={`/ops/day-close.csv?${new URLSearchParams(days)}`}
              download
              icon={Download}
            >
              {t('dayClose.download')}
            </Button>
            <WorkbookButton path="/ops/day-close.xlsx" query={days} />
          </>
        )
      }
    >
      <DayRange days={days} onChange={setDays} />
      {totals ? (
        <>
          <TakingsFigures totals={totals} lastDay={days.to} />
          <Card flush title={t('dayClose.takings.title')}>
            <TakingsTable list={takings} />
          </Card>
          <Card flush title={t('dayClose.entries.title')} subtitle={t('dayClose.entries.subtitle')}>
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
