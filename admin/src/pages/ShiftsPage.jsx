import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Page } from '../components/common/Page.jsx';
import { WorkbookButton } from '../components/common/WorkbookButton.jsx';
import { DayRange } from '../components/common/DayRange.jsx';
import { ShiftTable } from '../components/shifts/ShiftTable.jsx';
import { useShiftsData } from '../hooks/useShiftsData.js';
import { t } from '../services/i18n.js';

export default function ShiftsPage() {
  const { days, setDays, filters, list } = useShiftsData();

  return (
    <Page
      title={t('shifts.title')}
      subtitle={t('shifts.subtitle')}
      actions={
        list.rows && (
          <WorkbookButton path="/ops/shifts.xlsx" query={{ ...days, ...filters.values }} />
        )
      }
    >
      <DayRange days={days} onChange={setDays} />
      <Card flush>
        <Filters filters={filters} />
        <ShiftTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}
