import { Button } from '../components/common/Button.jsx';
import { TypedFilter } from '../components/common/Filters.jsx';
import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { DayFigures } from '../components/today/DayFigures.jsx';
import { HourCharts } from '../components/today/HourCharts.jsx';
import { useTodayData } from '../hooks/useTodayData.js';
import { today } from '../services/serverClock.js';
import { formatDay } from '../utils/days.js';

export default function TodayPage() {
  const { query, day, isToday, setDay } = useTodayData();

  return (
    <Page
      title={isToday ? 'Today' : formatDay(day)}
      subtitle={`${formatDay(day, 'EEEE d MMMM')} in figures, by Paramaribo time.`}
      actions={
        <>
          {!isToday && <Button onClick={() => setDay(today())}>Back to today</Button>}
          <TypedFilter label="Day" type="date" max={today()} value={day} onChange={setDay} />
        </>
      }
    >
      <Loaded query={query}>
        {({ totals, hours }) => (
          <>
            <DayFigures totals={totals} />
            <HourCharts hours={hours} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
