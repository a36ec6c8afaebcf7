import { Button } from '../components/common/Button.jsx';
import { Page } from '../components/common/Page.jsx';
import { MonthReport } from '../components/reports/MonthReport.jsx';
import { WeekReport } from '../components/reports/WeekReport.jsx';
import { usePermitted } from '../hooks/useMay.js';
import { useUrlFilters } from '../hooks/useUrlFilters.js';
import { t } from '../services/i18n.js';

const REPORTS = [
  { name: 'month', needs: 'books', Report: MonthReport },
  { name: 'week', Report: WeekReport },
];

export default function ReportsPage() {
  const reports = usePermitted(REPORTS);
  const url = useUrlFilters(['report']);
  const chosen = reports.find(({ name }) => name === url.values.report) ?? reports[0];

  const choices = reports.map(({ name }) => (
    <Button
      key={name}
      aria-pressed={name === chosen.name}
      variant={name === chosen.name ? 'chosen' : 'outline'}
      onClick={() => url.set({ report: name })}
    >
      {t(`reports.${name}.title`)}
    </Button>
  ));

  return (
    <Page
      title={t('reports.title')}
      subtitle={t(`reports.${chosen.name}.subtitle`)}
      actions={reports.length > 1 && choices}
    >
      <chosen.Report />
    </Page>
  );
}
