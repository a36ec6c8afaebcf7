import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Page } from '../components/common/Page.jsx';
import { LogTable } from '../components/log/LogTable.jsx';
import { useLogData } from '../hooks/useLogData.js';
import { t } from '../services/i18n.js';

export default function LogPage() {
  const { filters, list } = useLogData();

  return (
    <Page title={t('log.title')} subtitle={t('log.subtitle')}>
      <Card flush>
        <Filters filters={filters} />
        <LogTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}
