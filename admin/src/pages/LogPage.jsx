import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Page } from '../components/common/Page.jsx';
import { LogTable } from '../components/log/LogTable.jsx';
import { useLogData } from '../hooks/useLogData.js';

export default function LogPage() {
  const { filters, list } = useLogData();

  return (
    <Page title="Change log" subtitle="Who in operations changed what, newest first.">
      <Card flush>
        <Filters filters={filters} />
        <LogTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}
