import { Button } from '../components/common/Button.jsx';
import { DayFilter } from '../components/common/DayFilter.jsx';
import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { DayFigures } from '../components/today/DayFigures.jsx';
import { HourCharts } from '../components/today/HourCharts.jsx';
import { useTodayData } from '../hooks/useTodayData.js';
import { t } from '../services/i18n.js';
import { today } from '../services/serverClock.js';
import { formatDay } from '../utils/format.js';

export default function TodayPage() {
  const { query, day, isToday, setDay } = useTodayData();

  return (
    <Page
      title={isToday ? t('today.title') : formatDay(day)}
      subtitle={t('today.subtitle', { day: formatDay(day, 'EEEE d MMMM') })}
      actions={
        <>
          {!isToday && <Button onClick={() => setDay(today())}>{t('today.backToToday')}</Button>}
          <DayFilter label={t('today.day')} max={today()} value={day} onChange={setDay} />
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
