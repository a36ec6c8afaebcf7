import { plusDays } from '@tyari/common/cityTime.js';
import { useServerData } from '../../hooks/useServerData.js';
import { useUrlFilters } from '../../hooks/useUrlFilters.js';
import { t } from '../../services/i18n.js';
import { today } from '../../services/serverClock.js';
import { formatDays } from '../../utils/format.js';
import { parseDay } from '../../utils/parse.js';
import { Card } from '../common/Card.jsx';
import { Loaded } from '../common/Loaded.jsx';
import { Stepper } from './Stepper.jsx';
import { WeekGrid } from './WeekGrid.jsx';

export function WeekReport() {
  const url = useUrlFilters(['report', 'to']);
  const to = parseDay(url.values.to ?? '') ?? today();
  const query = useServerData('/ops/reports/week', { to });

  return (
    <>
      <Stepper
        name={formatDays({ from: plusDays(to, -6), to })}
        onStep={(step) => url.set({ to: plusDays(to, 7 * step) })}
      />
      <Card flush title={t('reports.week.heading')} subtitle={t('reports.week.reading')}>
        <Loaded query={query}>{({ hours }) => <WeekGrid hours={hours} />}</Loaded>
      </Card>
    </>
  );
}
